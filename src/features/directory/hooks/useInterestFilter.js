import { useState } from 'react';
import { useProfile } from '../../profile';
import { buildInterestFilters } from '../services/interestFilters';
import { useDirectory } from './useDirectory';

/** The interest chips and the selected one. */
export function useInterestFilter() {
  const viewerInterests = useProfile().data?.interests ?? [];
  const entries = useDirectory().data ?? [];
  const [selectedValue, selectFilter] = useState('all');
  const filters = buildInterestFilters({ viewerInterests, entries });
  const filter = filters.find(({ value }) => value === selectedValue) ?? filters[0];
  return { viewerInterests, filters, filter, selectFilter };
}
