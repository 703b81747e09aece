import { useState } from 'react';
import { Screen, SearchBar, Segments, useHardwareBack } from '../../../components';
import { useActiveOrg } from '../../organizations';
import EventSearchResults from '../components/EventSearchResults';
import EventSegment from '../components/EventSegment';

const MEMBER_SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'registered', label: 'My events' },
  { value: 'past', label: 'Past' },
];
const STAFF_SEGMENTS = [...MEMBER_SEGMENTS, { value: 'drafts', label: 'Drafts' }];

export default function EventsScreen({ navigation, route }) {
  const { isStaff } = useActiveOrg();
  const [isSearchOpen, setSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  const segments = isStaff ? STAFF_SEGMENTS : MEMBER_SEGMENTS;
  const segment =
    segments.find(({ value }) => value === route.params?.segment)?.value ?? 'upcoming';
  const selectSegment = (value) => navigation.setParams({ segment: value });
  const openEditor = () => navigation.navigate('EventEditor');

  function toggleSearch() {
    setSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  useHardwareBack(isSearchOpen && toggleSearch);

  function getEmptyAction() {
    if (segment === 'registered')
      return { title: 'Browse events', onPress: () => selectSegment('upcoming') };
    return isStaff && segment !== 'past' ? { title: 'Create an event', onPress: openEditor } : null;
  }

  const searchAction = isSearchOpen
    ? { icon: 'close', label: 'Close search', onPress: toggleSearch }
    : { icon: 'search-outline', label: 'Search events', onPress: toggleSearch };

  return (
    <Screen
      title="Events"
      actions={[searchAction]}
      top={
        isSearchOpen ? (
          <SearchBar
            autoFocus
            placeholder="Search all events"
            value={searchText}
            onChange={setSearchText}
          />
        ) : (
          <Segments
            label="Events to show"
            options={segments}
            value={segment}
            onChange={selectSegment}
          />
        )
      }
      fab={isStaff && !isSearchOpen && { icon: 'add', label: 'New event', onPress: openEditor }}
    >
      {searchText.trim() ? (
        <EventSearchResults text={searchText.trim()} />
      ) : (
        <EventSegment key={segment} segment={segment} emptyAction={getEmptyAction()} />
      )}
    </Screen>
  );
}
