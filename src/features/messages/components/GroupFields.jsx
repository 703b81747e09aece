import { MAX_GROUP_NAME_LENGTH } from '@lapel/functions/shared/messages';
import { FormField, PhotoField } from '../../../components';

export default function GroupFields({ form, orgId }) {
  return (
    <>
      <FormField
        form={form}
        name="photoUrl"
        as={PhotoField}
        icon="people"
        use="group"
        orgId={orgId}
      />
      <FormField
        form={form}
        name="name"
        label="Group name"
        maxLength={MAX_GROUP_NAME_LENGTH}
        autoCapitalize="words"
      />
    </>
  );
}
