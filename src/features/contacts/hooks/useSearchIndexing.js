import { getSearchEntry } from '@lapel/functions/shared/contacts/search';
import { useEffect } from 'react';

const BATCH_SIZE = 100;

/** Indexes `contacts` in small batches, so that the first keystroke doesn't have to. */
export function useSearchIndexing(contacts) {
  useEffect(() => {
    let timer;
    function scheduleBatch(start) {
      if (start >= contacts.length) return;
      timer = setTimeout(() => {
        for (const contact of contacts.slice(start, start + BATCH_SIZE)) getSearchEntry(contact);
        scheduleBatch(start + BATCH_SIZE);
      }, 0);
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [contacts]);
}
