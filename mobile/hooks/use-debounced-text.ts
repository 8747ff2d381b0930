import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** `text` as a request takes it: trimmed, cut to `maxLength`, and updated after a pause in typing. */
export function useDebouncedText(text: string, maxLength?: number): string {
  const trimmedText = text.trim().slice(0, maxLength);
  const [debouncedText, setDebouncedText] = useState(trimmedText);
  useEffect(() => {
    const timer = setTimeout(setDebouncedText, DEBOUNCE_DELAY_MS, trimmedText);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return debouncedText;
}
