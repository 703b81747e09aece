import { useMemo } from 'react';
import { useData } from '../../../data';
import { contactActions } from '../services/contactActions';

export function useContactActions() {
  const data = useData();
  return useMemo(() => contactActions(data), [data]);
}
