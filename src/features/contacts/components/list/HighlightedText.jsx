import { buildSnippet } from '@lapel/functions/shared/contacts/searchSnippet';
import { Text } from '../../../../components';

/** One line of `text` around its first match of `terms`, with the matches emphasized. */
export default function HighlightedText({ text, terms, prefix, variant }) {
  function renderSegment(segment, index) {
    if (!segment.isMatch) return segment.text;
    return (
      <Text key={index} variant={variant} weight="bold" tone="accent">
        {segment.text}
      </Text>
    );
  }

  return (
    <Text variant={variant} numberOfLines={1}>
      {prefix}
      {buildSnippet(text, terms).map(renderSegment)}
    </Text>
  );
}
