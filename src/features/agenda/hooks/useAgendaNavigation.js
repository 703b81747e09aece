import { useNavigation } from '@react-navigation/native';
import { toast } from '../../../components';
import { useDevice } from '../../../data';
import { useActiveOrgId } from '../../../store';
import { useEvent, useEventAccess } from '../../events';

export function useAgendaNavigation({ orgId, eventId }) {
  const ids = { orgId, eventId };
  const navigation = useNavigation();
  const device = useDevice();
  const [, setActiveOrgId] = useActiveOrgId();
  const { isStaff } = useEventAccess(orgId);
  const { data: event } = useEvent(ids);

  function openPresentation({ id: sessionId, presentationUrl }) {
    if (device.canShowPage(presentationUrl)) {
      navigation.navigate('Presentation', { ...ids, sessionId });
    } else {
      device.links.open(presentationUrl).catch(toast.error);
    }
  }

  // Staff routes are gated by the role in the active organization.
  function openEditor(routeName, params) {
    setActiveOrgId(orgId);
    navigation.navigate(routeName, { ...ids, ...params });
  }

  return {
    canEdit: isStaff && Boolean(event) && event.status !== 'cancelled',
    openPresentation,
    openSession: (sessionId) => navigation.navigate('Session', { ...ids, sessionId }),
    openSpeaker: (speakerId) => navigation.navigate('Speaker', { ...ids, speakerId }),
    openSessionEditor: (sessionId) => openEditor('SessionEditor', { sessionId }),
    openSpeakerEditor: (speakerId) => openEditor('SpeakerEditor', { speakerId }),
  };
}
