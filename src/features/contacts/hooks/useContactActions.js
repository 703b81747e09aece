import { useMemo } from 'react';
import { useData } from '../../../data';
import { createContactActions } from '../services/contactActions';

export function useContactActions() {
  const data = useData();
  return useMemo(() => createContactActions(data), [data]);
}
