import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 250;

/** The state of a search field. `q` is its trimmed text once typing pauses, or undefined when that is empty. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledText(text.trim()),
      SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return {
    q: settledText || undefined,
    fieldProps: { value: text, onChangeText: setText },
  };
}
