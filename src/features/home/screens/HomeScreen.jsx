import { Screen } from '../../../components';
import { CardShortcuts } from '../../cards';
import { RecommendedEvents } from '../../events';
import { LatestNews } from '../../news';
import { NotificationBell } from '../../notifications';
import { OrgSwitcher, useActiveOrg } from '../../organizations';
import FirstSteps from '../components/FirstSteps';
import MembershipNotice from '../components/MembershipNotice';
import UpNextCard from '../components/UpNextCard';
import { useGreeting } from '../hooks/useGreeting';

export default function HomeScreen() {
  const greeting = useGreeting();
  const { isStaff } = useActiveOrg();
  return (
    <Screen scroll header={<OrgSwitcher subtitle={greeting} />} actions={<NotificationBell />}>
      <CardShortcuts />
      <MembershipNotice />
      <UpNextCard />
      {isStaff && <FirstSteps />}
      <LatestNews />
      <RecommendedEvents />
    </Screen>
  );
}
