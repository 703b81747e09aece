import { useState } from 'react';
import { Avatar, Pill, QueryList, Row, useValueAfterPaint } from '../../../components';
import { formatContactSummary } from '../services/contactLabels';

const PAGE_SIZE = 200;
const STATUS_PILLS = {
  new: { label: 'New', tone: 'accent' },
  updated: { label: 'More details', tone: 'warning' },
  unchanged: { label: 'Saved', tone: 'neutral' },
};

const getIndexKey = (_entry, index) => String(index);

function EntryRow({ item: { record, status, contact } }) {
  return (
    <Row
      leading={<Avatar id={contact.id} name={record.name} photoUrl={contact.photoUrl} />}
      title={record.name}
      subtitle={formatContactSummary(record)}
      trailing={<Pill {...STATUS_PILLS[status]} />}
    />
  );
}

/** The rows mount a frame after the header and grow by pages, which keeps each render short. */
export default function PlanEntryList({ plan, header, empty }) {
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const rowCount = useValueAfterPaint(requestedCount, 0);
  const query = {
    ...plan,
    data: plan.data?.slice(0, rowCount),
    hasMore: plan.data?.length > rowCount,
    loadMore: () => setRequestedCount(rowCount + PAGE_SIZE),
  };
  return (
    <QueryList
      query={query}
      row={EntryRow}
      keyExtractor={getIndexKey}
      header={header}
      empty={rowCount > 0 ? empty : null}
    />
  );
}
