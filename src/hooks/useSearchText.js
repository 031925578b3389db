import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The `text` of a search box, and `searched`, which follows it once typing pauses. */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const [searched, setSearched] = useState();
  useEffect(() => {
    const timer = setTimeout(setSearched, text ? TYPING_PAUSE_MS : 0, text.trim() || undefined);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, searched };
};
