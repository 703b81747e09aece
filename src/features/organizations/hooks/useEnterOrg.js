import { isAffiliated } from '@lapel/functions/shared/membership';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useActiveOrgId } from '../../../store';
import { useMemberships } from './useMemberships';

/**
 * Makes an organization the active one and opens its Home, with the `next` route on top.
 * A command can answer before its new membership reaches the phone, so this waits for that.
 */
export function useEnterOrg() {
  const navigation = useNavigation();
  const [, setActiveOrgId] = useActiveOrgId();
  const { data: memberships = [] } = useMemberships();
  const [target, setTarget] = useState(null);
  const hasArrived = isAffiliated(memberships.find(({ orgId }) => orgId === target?.orgId));

  useEffect(() => {
    if (!hasArrived) return;
    setActiveOrgId(target.orgId);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    if (target.next) navigation.navigate(target.next);
  }, [hasArrived, target, navigation, setActiveOrgId]);

  return {
    enter: (orgId, next) => setTarget({ orgId, next }),
    isEntering: Boolean(target) && !hasArrived,
  };
}
