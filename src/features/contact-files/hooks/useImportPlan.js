import { planImport } from '@lapel/functions/shared/contact-files/planImport';
import { useMemo } from 'react';
import { useContacts } from '../../contacts';
import { useRegion } from './useRegion';
import { useTask } from './useTask';

/** A query result with the `planImport` entries for `records` against the saved contacts. */
export function useImportPlan(records) {
  const { data: savedContacts, error: contactsError, refetch } = useContacts();
  const region = useRegion();
  const createTask = useMemo(() => {
    if (!records || !savedContacts) return null;
    return () => planImport(records, savedContacts, { region });
  }, [records, savedContacts, region]);

  const plan = useTask(createTask);
  const error = contactsError ?? plan.error;
  return { ...plan, error, refetch, isLoading: !error && (createTask === null || plan.isLoading) };
}
