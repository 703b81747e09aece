import { MAX_TAGS } from '@lapel/functions/shared/contacts/connection';
import { useMemo } from 'react';
import { TagField } from '../../../components';
import { useContacts } from '../hooks/useContacts';
import { countTags, includesTag } from '../services/tags';

const DEFAULT_TAGS = ['client', 'partner', 'speaker', 'mentor', 'hiring'];

/** A tag field that suggests the user's existing tags, most frequent first. */
export default function ContactTagField(props) {
  const contacts = useContacts().data;
  const suggestions = useMemo(() => {
    const tags = countTags(contacts ?? []).map(({ label }) => label);
    return [...tags, ...DEFAULT_TAGS.filter((tag) => !includesTag(tags, tag))];
  }, [contacts]);
  return <TagField suggestions={suggestions} max={MAX_TAGS} autoCapitalize="none" {...props} />;
}
