import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../components';
import { useBlockActions } from '../../privacy';
import { buildMuteOption } from '../services/conversationState';
import { useMute } from './useMute';

const DETAILS_OPTIONS = {
  direct: { value: 'details', label: 'View profile', icon: 'person-outline' },
  group: { value: 'details', label: 'Group details', icon: 'people-outline' },
  eventRoom: { value: 'details', label: 'View event', icon: 'calendar-outline' },
};

/** The actions of the thread's header. `hasDetails` is false when there is no screen to open. */
export function useThreadMenu({ id: conversationId, kind, record, identity, canRead }) {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const { blockPerson } = useBlockActions();
  const { isMuted, toggleMute } = useMute(conversationId);
  const isPeerDeleted = kind === 'direct' && record?.memberIds.length === 1;

  function openDetails() {
    if (kind === 'direct') navigation.navigate('Contact', { contactId: identity.id });
    else if (kind === 'group') navigation.navigate('GroupDetails', { conversationId });
    else navigation.navigate('EventDetail', { orgId: record.orgId, eventId: record.eventId });
  }

  async function openMenu() {
    const options = [DETAILS_OPTIONS[kind], buildMuteOption(isMuted)];
    if (kind === 'direct') {
      options.push({
        value: 'block',
        label: `Block ${identity.name}`,
        icon: 'ban-outline',
        danger: true,
      });
    }
    const choice = await choose({ title: identity.name, options });
    if (choice === 'details') openDetails();
    if (choice === 'toggleMute') await toggleMute();
    if (choice === 'block') await blockPerson({ userId: identity.id, name: identity.name });
  }

  return {
    hasDetails: Boolean(record) && canRead && !isPeerDeleted,
    isMuted,
    openDetails,
    openMenu,
  };
}
