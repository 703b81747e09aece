import { buildSnippet, findMatchedLine } from '@lapel/functions/shared/contacts/searchSnippet';
import { createContext, useContext } from 'react';
import { Text } from '../../../../components';

const MATCH_PREFIXES = { tags: 'Tags: ', metAt: 'Met at ', note: 'Note: ' };

/** The terms of the active search. As context, a keystroke renders only the texts of a kept row. */
export const SearchTermsContext = createContext(undefined);

function renderSnippet(text, terms, variant) {
  return buildSnippet(text, terms).map((segment, index) => {
    if (!segment.isMatch) return segment.text;
    return (
      <Text key={index} variant={variant} weight="bold" tone="accent">
        {segment.text}
      </Text>
    );
  });
}

export function ContactTitle({ name }) {
  const terms = useContext(SearchTermsContext);
  return (
    <Text variant="rowTitle" numberOfLines={1}>
      {terms ? renderSnippet(name, terms, 'rowTitle') : name}
    </Text>
  );
}

/** Shows the line of `contact` that the search matched, or else `defaultText`. */
export function ContactSubtitle({ contact, defaultText }) {
  const terms = useContext(SearchTermsContext);
  const line = terms && findMatchedLine(contact, terms);
  if (!line && !defaultText) return null;
  return (
    <Text variant="secondary" numberOfLines={1}>
      {line ? MATCH_PREFIXES[line.field] : defaultText}
      {line && renderSnippet(line.text, terms, 'secondary')}
    </Text>
  );
}
