import { useState } from 'react';
import { useDebounced } from './useDebounced.js';

/** `values` holds the filters that are set, with the search as it stood when typing last paused. */
export const useContentFilters = () => {
  const [chosen, setChosen] = useState({});
  const q = useDebounced(chosen.q?.trim());
  const active = Object.entries({ ...chosen, q }).filter(([, value]) => value);
  return {
    values: Object.fromEntries(active),
    narrowed: active.length > 0,
    /** Spread onto the control that sets this filter. */
    control: name => ({
      value: chosen[name] ?? '',
      onChange: value => setChosen({ ...chosen, [name]: value }),
    }),
    clear: () => setChosen({}),
  };
};
