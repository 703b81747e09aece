import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useActiveOrgId } from '../../../store';

/** Returns a function that activates `orgId` and opens a route with the event's ids as params. */
export function useOpenEventRoute({ orgId, eventId }) {
  const navigation = useNavigation();
  const [, setActiveOrgId] = useActiveOrgId();
  return useCallback(
    (routeName) => {
      setActiveOrgId(orgId);
      navigation.navigate(routeName, { orgId, eventId });
    },
    [navigation, setActiveOrgId, orgId, eventId],
  );
}
