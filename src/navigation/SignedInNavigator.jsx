import { useCallback } from 'react';
import { QueryView, Screen } from '../components';
import { useSignOutOnDeletion } from '../features/auth';
import { CardHost } from '../features/cards';
import { CheckInHost } from '../features/checkin';
import { NotificationHost } from '../features/notifications';
import { useMemberships, useStaffDataPurge } from '../features/organizations';
import { useProfile } from '../features/profile';
import { useActiveOrgId } from '../store';
import MainTabs from './MainTabs';
import { setupRoutes, stackRoutes } from './routeGroups';
import RouteStack from './RouteStack';
import { useLinkOpener } from './useLinkOpener';
import { useRefusalToasts } from './useRefusalToasts';
import { useStalledChangeToast } from './useStalledChangeToast';

const MAIN_ROUTES = [{ name: 'Tabs', getComponent: () => MainTabs }, ...stackRoutes];

function MainNavigator() {
  const { data: memberships, isLoading } = useMemberships();
  const [, setActiveOrgId] = useActiveOrgId();
  const switchOrg = useCallback(
    (orgId) => memberships?.some((mine) => mine.orgId === orgId) && setActiveOrgId(orgId),
    [memberships, setActiveOrgId],
  );
  useLinkOpener({ isSignedIn: true, isWaiting: isLoading, switchOrg });
  useRefusalToasts();
  useStalledChangeToast();
  useStaffDataPurge();

  return (
    <>
      <RouteStack routes={MAIN_ROUTES} />
      <NotificationHost />
      <CardHost />
      <CheckInHost />
    </>
  );
}

export default function SignedInNavigator() {
  const profile = useProfile();
  const isAccountDeleted = useSignOutOnDeletion();
  if (isAccountDeleted) return <Screen />;
  if (profile.data?.name) return <MainNavigator />;
  if (!profile.isLoading) return <RouteStack routes={setupRoutes} />;
  return (
    <Screen>
      <QueryView query={profile}>{() => null}</QueryView>
    </Screen>
  );
}
