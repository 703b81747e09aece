import { memo, useContext } from 'react';
import { DeferredSearchContext, LatestSearchContext } from './searchContexts';
import SearchResultRow from './SearchResultRow';

// The number of rows that fit between the filter bar and the keyboard.
const TOP_ROW_COUNT = 5;

/** A keystroke renders the rows above the keyboard. Those behind it follow in the next frame. */
export default function FirstResultPage({ pageSize, rowProps }) {
  const { terms, matches } = useContext(LatestSearchContext);
  const contacts = matches.slice(0, pageSize);
  return (
    <>
      {renderRows(contacts.slice(0, TOP_ROW_COUNT), terms, rowProps)}
      {contacts.length > TOP_ROW_COUNT && <DeferredRows pageSize={pageSize} rowProps={rowProps} />}
    </>
  );
}

const DeferredRows = memo(function DeferredRows({ pageSize, rowProps }) {
  const { terms, matches } = useContext(DeferredSearchContext);
  return renderRows(matches.slice(TOP_ROW_COUNT, pageSize), terms, rowProps);
});

function renderRows(contacts, terms, rowProps) {
  // Keyed by index, because updating a row costs less than mounting one.
  return contacts.map((contact, index) => (
    <SearchResultRow key={index} item={contact} terms={terms} {...rowProps} />
  ));
}
