import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EVENT_TAGS,
  MAX_TITLE_LENGTH,
} from '@lapel/functions/shared/events/schema';
import { uniqueTexts } from '@lapel/functions/shared/text';
import { FormField, PhotoField, TagField } from '../../../../components';
import { useActiveOrg } from '../../../organizations';
import { SUGGESTED_INTERESTS } from '../../../profile';
import { useUpcomingEvents } from '../../hooks/useEventLists';

export default function DetailFields({ form }) {
  const { orgId } = useActiveOrg();
  const { data: events = [] } = useUpcomingEvents();
  const suggestions = uniqueTexts([
    ...new Set(events.flatMap((event) => event.tags)),
    ...SUGGESTED_INTERESTS,
  ]);

  return (
    <>
      <FormField
        form={form}
        name="coverUrl"
        as={PhotoField}
        label="Cover"
        use="cover"
        orgId={orgId}
        shape="wide"
      />
      <FormField
        form={form}
        name="title"
        label="Title"
        placeholder="What is it called?"
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormField
        form={form}
        name="description"
        label="Description"
        placeholder="What will happen, and who is it for?"
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FormField
        form={form}
        name="tags"
        as={TagField}
        label="Tags"
        hint="It's recommended to members with these interests."
        max={MAX_EVENT_TAGS}
        suggestions={suggestions}
      />
    </>
  );
}
