import { ActionTiles } from '../../../../components';
import { useHiddenIds } from '../../../privacy';
import { usePersonActions } from '../../hooks/usePersonActions';

const MAX_TILE_COUNT = 4;

export default function ProfileActions({ person, canMessage }) {
  const actions = usePersonActions(person);
  const hiddenIds = useHiddenIds();
  const canChat = canMessage && !hiddenIds.has(person.id);
  const hasPhone = person.phones.length > 0;
  const hasEmail = person.emails.length > 0;

  const tiles = [
    canChat && { title: 'Message', icon: 'chatbubble-outline', onPress: actions.openChat },
    !canChat &&
      hasPhone && { title: 'Text', icon: 'chatbox-outline', onPress: actions.composeText },
    hasPhone && { title: 'Call', icon: 'call-outline', onPress: actions.startCall },
    hasEmail && { title: 'Email', icon: 'mail-outline', onPress: actions.composeEmail },
    {
      title: 'To phone',
      label: 'Save to phone',
      icon: 'download-outline',
      onPress: actions.saveToAddressBook,
    },
    // Also in the menu, so it can be dropped when the row is full.
    { title: 'Share', icon: 'share-outline', onPress: actions.shareVCard },
  ];
  return <ActionTiles actions={tiles.filter(Boolean).slice(0, MAX_TILE_COUNT)} />;
}
