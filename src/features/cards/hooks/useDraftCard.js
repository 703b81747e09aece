import { buildCard } from '@lapel/functions/shared/cards/card';
import { useWatch } from 'react-hook-form';
import { splitFormValues } from '../services/cardForm';
import { useBadgeRecords } from './useBadgeRecords';

/** The card that the unsaved values of `form` would produce. */
export function useDraftCard(form) {
  const { user, settings } = splitFormValues(useWatch({ control: form.control }));
  const badgeRecords = useBadgeRecords(settings.badgeOrgId);
  const name = user.name.trim() || 'Your name';
  return buildCard({ user: { ...user, name }, settings, ...badgeRecords });
}
