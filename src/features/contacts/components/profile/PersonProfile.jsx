import { useNavigation } from '@react-navigation/native';
import { Button, Screen, toast } from '../../../../components';
import { useUid } from '../../../../data';
import { useContactActions } from '../../hooks/useContactActions';
import { useProfileMenu } from '../../hooks/useProfileMenu';
import { useProfilePhotoSync } from '../../hooks/useProfilePhotoSync';
import { getFieldsToSave } from '../../services/person';
import NoteComposer from '../notes/NoteComposer';
import NotesSection from '../notes/NotesSection';
import AboutSection from './AboutSection';
import DetailsSection from './DetailsSection';
import ProfileActions from './ProfileActions';
import ProfileHeader from './ProfileHeader';
import ProfileNotices from './ProfileNotices';
import RelationshipSection from './RelationshipSection';
import SharedEventsSection from './SharedEventsSection';

/** Takes the `data` of `usePerson`. */
export default function PersonProfile({
  person,
  contact,
  heldCard,
  freshProfile,
  sharedEvents,
  canMessage,
}) {
  const navigation = useNavigation();
  const uid = useUid();
  const { addContact, updateContact } = useContactActions();
  const openMenu = useProfileMenu(person, contact);
  useProfilePhotoSync(contact, freshProfile);

  const handleSave = () => addContact(getFieldsToSave(person, heldCard)).catch(toast.error);

  function renderFooter() {
    if (contact) return <NoteComposer contact={contact} />;
    if (person.id === uid) {
      return (
        <Button
          kind="tinted"
          title="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      );
    }
    return <Button icon="person-add-outline" title="Save to contacts" onPress={handleSave} />;
  }

  const favoriteAction = contact && {
    icon: contact.favorite ? 'star' : 'star-outline',
    tone: contact.favorite ? 'accent' : 'icon',
    label: contact.favorite ? 'Remove from favorites' : 'Add to favorites',
    onPress: () => updateContact(contact, { favorite: !contact.favorite }).catch(toast.error),
  };
  const menuAction = { icon: 'ellipsis-vertical', label: 'More options', onPress: openMenu };

  return (
    <Screen
      scroll
      actions={[favoriteAction, menuAction]}
      footer={renderFooter()}
      offlineNote={contact && 'Notes will sync later.'}
    >
      <ProfileHeader person={person} />
      <ProfileActions person={person} canMessage={canMessage} />
      <ProfileNotices person={person} contact={contact} />
      {contact && <RelationshipSection contact={contact} />}
      {contact && <NotesSection contact={contact} />}
      <DetailsSection person={person} hasCard={Boolean(heldCard)} isEditable={Boolean(contact)} />
      <AboutSection person={person} />
      <SharedEventsSection events={sharedEvents} />
    </Screen>
  );
}
