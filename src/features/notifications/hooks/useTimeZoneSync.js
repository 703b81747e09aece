import { useEffect, useRef } from 'react';
import { isTimeZone } from '@lapel/functions/shared/dates';
import { toast } from '../../../components';
import { useData, useDevice } from '../../../data';
import { saveTimeZone } from '../services/preferences';
import { useForegroundSince } from './useForegroundSince';
import { usePreferences } from './usePreferences';

/** Tells the server the phone's time zone, so that morning reminders come in the morning. */
export function useTimeZoneSync() {
  const data = useData();
  const device = useDevice();
  const since = useForegroundSince();
  const preferences = usePreferences().data;
  const isKnown = preferences !== undefined;
  const savedZone = preferences?.timezone;
  const savedSince = useRef(null);

  useEffect(() => {
    // Once per visit, or two open phones in different zones would overwrite each other forever.
    if (!isKnown || since === null || savedSince.current === since) return;
    const { timezone } = device.locale();
    if (timezone === savedZone || !isTimeZone(timezone)) return;
    savedSince.current = since;
    saveTimeZone(data, timezone).catch(toast.error);
  }, [data, device, since, isKnown, savedZone]);
}
