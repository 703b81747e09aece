import { MAX_TAGS } from '@lapel/functions/shared/contacts/connection';
import { useMemo } from 'react';
import { TagField } from '../../../components';
import { useContacts } from '../hooks/useContacts';
import { hasTag, tagCounts } from '../services/tags';

const STARTERS = ['client', 'partner', 'speaker', 'mentor', 'hiring'];

/** A tag field that suggests the person's own tags, the most used first. */
export default function ContactTagField(props) {
  const contacts = useContacts().data;
  const suggestions = useMemo(() => {
    const tags = tagCounts(contacts ?? []).map(({ label }) => label);
    return [...tags, ...STARTERS.filter((starter) => !hasTag({ tags }, starter))];
  }, [contacts]);
  return <TagField suggestions={suggestions} max={MAX_TAGS} autoCapitalize="none" {...props} />;
}
