import { IconButton, QueryList, Screen, SearchBar, Segments } from '../../../components';
import OfferRow from '../components/OfferRow';
import { useInvitedMembers } from '../hooks/useInvitedMembers';

const STATUSES = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'declined', label: 'Declined' },
];
const EMPTY_STATES = {
  waiting: {
    icon: 'time-outline',
    title: 'Nobody is waiting',
    hint: 'Imported members stay here until they sign in and accept.',
  },
  declined: {
    icon: 'people-outline',
    title: 'Nobody has declined',
    hint: "People who turn down their membership aren't asked again.",
  },
};
const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  hint: 'Try a name, email or member number.',
};

function InvitedRow({ item: offer, onWithdraw }) {
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={`Remove ${offer.name}`}
      onPress={() => onWithdraw(offer)}
    />
  );
  return <OfferRow offer={offer} trailing={removeButton} />;
}

export default function InvitedMembersScreen({ navigation }) {
  const { query, status, setStatus, searchText, setSearchText, withdrawOffer } =
    useInvitedMembers();
  const openImport = () => navigation.navigate('ImportMembers');
  const filters = (
    <>
      <Segments label="Status" options={STATUSES} value={status} onChange={setStatus} />
      <SearchBar value={searchText} onChange={setSearchText} placeholder="Search invited members" />
    </>
  );

  return (
    <Screen
      title="Invited members"
      actions={[{ icon: 'download-outline', label: 'Import members', onPress: openImport }]}
      top={filters}
    >
      <QueryList
        query={query}
        row={InvitedRow}
        rowProps={{ onWithdraw: withdrawOffer }}
        empty={searchText ? NO_MATCHES : EMPTY_STATES[status]}
      />
    </Screen>
  );
}
