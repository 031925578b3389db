import { useState } from 'react';
import { useSearchText } from '../useSearchText.js';

/** `values` is what to ask the server for. Spread `search` and `choice(name)` onto their controls. */
export const useContentFilters = () => {
  const [chosen, setChosen] = useState({});
  const { text, setText, searched } = useSearchText();
  const values = { ...chosen, q: searched };
  return {
    values,
    narrowed: Object.values(values).some(Boolean),
    search: { value: text, onChange: setText },
    choice: name => ({
      value: chosen[name] ?? '',
      onChange: value => setChosen({ ...chosen, [name]: value || undefined }),
    }),
    clear: () => {
      setChosen({});
      setText('');
    },
  };
};
