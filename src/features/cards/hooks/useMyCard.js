import { buildCard } from '@lapel/functions/shared/cards/card';
import { resolveCardSettings } from '@lapel/functions/shared/cards/settings';
import { getCardLinkPath, getCardSettingsPath } from '@lapel/functions/shared/paths/cards';
import { useMemo } from 'react';
import { useDocument, useUid } from '../../../data';
import { useProfile } from '../../profile';
import { useBadgeRecords } from './useBadgeRecords';

/**
 * A read result whose `data` is the user's card as other people see it. Adds the `profile` and
 * `settings` that it is built from, and the link `token`, which is null until first synced.
 */
export function useMyCard() {
  const uid = useUid();
  const profile = useProfile().data;
  const settingsQuery = useDocument(getCardSettingsPath(uid), { keep: true });
  const link = useDocument(getCardLinkPath(uid), { keep: true }).data;
  const storedSettings = settingsQuery.data;
  const settings = useMemo(() => resolveCardSettings(storedSettings), [storedSettings]);
  const { membership, org } = useBadgeRecords(settings.badgeOrgId);

  // Until the settings load, the defaults could show a detail that is switched off.
  const isLoaded = Boolean(profile) && storedSettings !== undefined;
  const card = useMemo(
    () => (isLoaded ? buildCard({ user: profile, settings, membership, org }) : undefined),
    [isLoaded, profile, settings, membership, org],
  );
  return { ...settingsQuery, data: card, profile, settings, token: link?.token ?? null };
}
