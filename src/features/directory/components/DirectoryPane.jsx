import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ChipBar, Notice, QueryList, Screen, SearchBar } from '../../../components';
import { useActiveOrg } from '../../organizations';
import { useProfile } from '../../profile';
import { useDirectory } from '../hooks/useDirectory';
import { useInterestFilter } from '../hooks/useInterestFilter';
import { NO_MATCHES, NO_MEMBERS } from '../services/emptyStates';
import { addLetterHeadings } from '../services/entries';
import DirectoryLocked from './DirectoryLocked';
import DirectoryRow from './DirectoryRow';

/** The Community tab's Directory pane. `switcher` is the tab's segments element. */
export default function DirectoryPane({ switcher }) {
  const { orgId, inStanding } = useActiveOrg();
  if (inStanding) return <DirectoryList key={orgId} switcher={switcher} />;
  return (
    <Screen scroll title="Community" top={switcher}>
      <DirectoryLocked />
    </Screen>
  );
}

function DirectoryList({ switcher }) {
  const [searchText, setSearchText] = useState('');
  const { viewerInterests, filters, filter, selectFilter } = useInterestFilter();
  const directory = useDirectory({ searchText, interestKeys: filter.interestKeys });
  const isViewerHidden = useProfile().data?.directoryVisible === false;
  const isFiltered = directory.isSearching || filter.interestKeys !== null;
  const hasHeadings = directory.data && !isFiltered;

  return (
    <Screen
      title="Community"
      offlineNote="Showing the members saved on this phone."
      top={
        <>
          {switcher}
          <SearchBar
            value={searchText}
            onChange={setSearchText}
            placeholder="Search by name, company or interest"
          />
          <ChipBar
            label="Interests"
            options={filters}
            value={filter.value}
            onChange={selectFilter}
          />
        </>
      }
    >
      <QueryList
        // A new key resets the scroll offset.
        key={`${filter.value}:${directory.isSearching}`}
        query={hasHeadings ? { ...directory, data: addLetterHeadings(directory.data) } : directory}
        row={DirectoryRow}
        rowProps={{ viewerInterests }}
        header={isViewerHidden && !isFiltered && <HiddenNotice />}
        empty={isFiltered ? NO_MATCHES : NO_MEMBERS}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

function HiddenNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      tone="neutral"
      icon="eye-off-outline"
      message="You're hidden from the directory."
      action={{ title: 'Change', onPress: () => navigation.navigate('EditProfile') }}
    />
  );
}
