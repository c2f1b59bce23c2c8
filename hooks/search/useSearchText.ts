import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 120;

interface SearchText {
  text: string;
  changeText: (text: string) => void;
}

/** Holds a search field's text, and passes it to `onSearch` once typing pauses. */
export function useSearchText(onSearch: (text: string) => void): SearchText {
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText);
  }

  return { text, changeText };
}
