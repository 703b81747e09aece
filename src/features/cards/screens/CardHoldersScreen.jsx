import { HOLDERS_LINK } from '@lapel/functions/shared/cards/links';
import { buildRecentHoldersQuery } from '@lapel/functions/shared/queries/cards';
import { useState } from 'react';
import { QueryList, Screen, Segments, Text } from '../../../components';
import { useNow, usePagedCollection, useUid } from '../../../data';
import { useQuietLink } from '../../notifications';
import HolderRow from '../components/HolderRow';

const PAGE_SIZE = 30;

const STATUS_OPTIONS = [
  { value: 'active', label: 'Sharing' },
  { value: 'stopped', label: 'Stopped' },
];

const EXPLANATIONS = {
  active:
    "They get your changes automatically. People who saved you to their phone's contacts aren't listed.",
  stopped: "They no longer see your card's details, and can't scan it again.",
};

const EMPTY_STATES = {
  active: {
    icon: 'people-outline',
    title: 'Nobody has your card yet',
    hint: 'People appear here when you exchange cards in Lapel.',
  },
  stopped: {
    icon: 'hand-left-outline',
    title: 'Nobody here',
    hint: 'People you stop sharing your card with appear here.',
  },
};

export default function CardHoldersScreen() {
  const ownerId = useUid();
  const now = useNow();
  const [status, setStatus] = useState('active');
  const holders = usePagedCollection(
    buildRecentHoldersQuery({ ownerId, status, limit: PAGE_SIZE }),
  );
  useQuietLink(HOLDERS_LINK);

  return (
    <Screen
      title="Who has my card"
      top={
        <Segments
          label="Sharing status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        query={holders}
        row={HolderRow}
        rowProps={{ now }}
        empty={EMPTY_STATES[status]}
        header={holders.data?.length > 0 && <Text variant="secondary">{EXPLANATIONS[status]}</Text>}
      />
    </Screen>
  );
}
