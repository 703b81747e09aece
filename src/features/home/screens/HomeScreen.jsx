import { Screen } from '../../../components';
import { NotificationBell } from '../../notifications';
import { OrgSwitcher } from '../../organizations';
import { useGreeting } from '../hooks/useGreeting';

export default function HomeScreen() {
  const greeting = useGreeting();
  return (
    <Screen scroll header={<OrgSwitcher subtitle={greeting} />} actions={<NotificationBell />} />
  );
}
