import { isStaff } from '@lapel/functions/shared/membership';
import { toast } from '../../../components';
import { useData } from '../../../data';
import { useMemberships } from '../../organizations';
import { KIND_GROUPS, KINDS } from '../services/kinds';
import { savePreferences } from '../services/preferences';
import { usePreferences } from './usePreferences';

export function useKindSwitches() {
  const data = useData();
  const preferences = usePreferences();
  const isStaffAnywhere = useMemberships().data?.some(isStaff);
  const muted = preferences.data?.mutedKinds ?? [];

  const groups = KIND_GROUPS.map(({ title, kinds }) => ({
    title,
    switches: kinds
      .filter((kind) => kind !== 'staff' || isStaffAnywhere)
      .map((kind) => ({ kind, ...KINDS[kind], isOn: !muted.includes(kind) })),
  }));

  function setKind(kind, isOn) {
    const others = muted.filter((other) => other !== kind);
    savePreferences(data, { mutedKinds: isOn ? others : [...others, kind] }).catch(toast.error);
  }

  return {
    query: { ...preferences, data: preferences.data === undefined ? undefined : groups },
    setKind,
  };
}
