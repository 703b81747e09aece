import { useNavigation } from '@react-navigation/native';
import { ActionTiles } from '../../../components';
import { useEventAccess } from '../hooks/useEventAccess';
import { useOpenEventRoute } from '../hooks/useOpenEventRoute';

export default function EventShortcuts({ event, hasTicket }) {
  const ids = { orgId: event.orgId, eventId: event.id };
  const navigation = useNavigation();
  const openRoute = useOpenEventRoute(ids);
  const { isAffiliated, isStaff } = useEventAccess(event.orgId);
  const hasUpdates = isAffiliated && event.status !== 'draft';
  const hasRoom = hasUpdates && (hasTicket || isStaff);

  return (
    <ActionTiles
      actions={[
        {
          icon: 'list-outline',
          title: 'Agenda',
          onPress: () => navigation.navigate('Agenda', ids),
        },
        {
          icon: 'mic-outline',
          title: 'Speakers',
          onPress: () => navigation.navigate('Speakers', ids),
        },
        hasUpdates && {
          icon: 'megaphone-outline',
          title: 'Updates',
          onPress: () => openRoute('EventUpdates'),
        },
        hasRoom && {
          icon: 'chatbubbles-outline',
          title: 'Event room',
          onPress: () => openRoute('EventRoom'),
        },
      ]}
    />
  );
}
