import { useState } from 'react';
import { newId, useDraft } from '../../data';

/**
 * The id of the record that a form creates. It is stored beside the draft, so resubmitting the same
 * `values` after a lost response and a restart repeats the request and creates no second record.
 */
export function useRequestId(draftKey) {
  const [initialId] = useState(newId);
  const [lastRequest, setLastRequest, clearRequestId] = useDraft(
    draftKey && `${draftKey}:request`,
    null,
  );

  function getRequestId(values) {
    const serializedValues = JSON.stringify(values);
    const isRetry = lastRequest?.serializedValues === serializedValues;
    const id = isRetry ? lastRequest.id : initialId;
    setLastRequest({ id, serializedValues });
    return id;
  }

  return { getRequestId, clearRequestId };
}
