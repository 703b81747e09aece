import { LINK_KINDS, linkKindOf, MAX_SOCIAL_LINKS } from '@lapel/functions/shared/socialLinks';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, FormField, IconButton, Inline, Stack } from '../../../components';

const BLANK_LINK = { label: 'Link', icon: 'link-outline' };

/** Edits a form's list of links. Pair it with the `socialLinks` schema. */
export default function SocialLinksField({ form, name }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  return (
    <Stack gap="lg">
      {fields.map((field, index) => (
        <LinkRow
          key={field.id}
          form={form}
          name={`${name}.${index}.url`}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_SOCIAL_LINKS && (
        <Inline>
          <Button
            kind="tinted"
            size="small"
            icon="add"
            title="Add a link"
            onPress={() => append({ url: '' })}
          />
        </Inline>
      )}
    </Stack>
  );
}

function LinkRow({ form, name, onRemove }) {
  const url = useWatch({ control: form.control, name });
  const { label, icon } = url ? LINK_KINDS[linkKindOf(url)] : BLANK_LINK;
  return (
    <FormField
      form={form}
      name={name}
      label={label}
      icon={icon}
      placeholder="LinkedIn, a website or any profile"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<IconButton icon="close" label={`Remove ${label}`} onPress={onRemove} />}
    />
  );
}
