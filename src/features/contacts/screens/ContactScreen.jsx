import { getContactLink } from '@lapel/functions/shared/contacts/connection';
import { FallbackScreen } from '../../../components';
import { useQuietLink } from '../../notifications';
import PersonProfile from '../components/profile/PersonProfile';
import { usePerson } from '../hooks/usePerson';

const UNAVAILABLE_STATE = {
  icon: 'person-outline',
  tone: 'neutral',
  title: "This profile isn't available",
  hint: 'It may be private, or it may have been removed.',
};

/** The profile of any person, saved or not. For an account holder, `contactId` is their uid. */
export default function ContactScreen({ route }) {
  const { contactId } = route.params;
  const query = usePerson(contactId);
  useQuietLink(getContactLink(contactId));

  if (query.data) return <PersonProfile key={contactId} {...query.data} />;
  return <FallbackScreen query={query} empty={UNAVAILABLE_STATE} />;
}
