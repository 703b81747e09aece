import { useContext } from 'react';
import { Text } from '../../../../components';
import { ResultContext } from './searchContexts';

const VARIANTS = { title: 'rowTitle', subtitle: 'secondary' };

/**
 * Shows the snippet segments in `field` of the `ResultContext` value. Only the strings read the
 * context, so a keystroke doesn't render the `Text` elements around them. Other props go to `Text`.
 */
export default function ResultLine({ field, ...props }) {
  return (
    <Text variant={VARIANTS[field]} align="left" {...props}>
      <Segment field={field} index={0} />
      <Highlight field={field}>
        <Segment field={field} index={1} />
      </Highlight>
      <RemainingSegments field={field} />
    </Text>
  );
}

function Highlight({ field, children }) {
  return (
    <Text variant={VARIANTS[field]} weight="bold" tone="accent">
      {children}
    </Text>
  );
}

function Segment({ field, index }) {
  return useContext(ResultContext)[field][index];
}

/** The segments after the first match. */
function RemainingSegments({ field }) {
  const segments = useContext(ResultContext)[field].slice(2);
  return segments.map((segment, index) => {
    const isMatch = index % 2 === 1;
    if (!isMatch) return segment;
    return (
      <Highlight key={index} field={field}>
        {segment}
      </Highlight>
    );
  });
}
