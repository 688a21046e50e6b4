import { MIN_SEARCH_LENGTH } from '@afterglow/core/api/fields';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** What to search for once typing has paused, or null while too little has been typed. */
export function useSearchTerm(typed: string): string | null {
  const term = typed.trim().length >= MIN_SEARCH_LENGTH ? typed.trim() : null;
  const [settled, setSettled] = useState(term);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(term), term === null ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [term]);
  return term === null ? null : settled;
}
