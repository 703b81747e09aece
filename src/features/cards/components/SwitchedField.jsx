import { useWatch } from 'react-hook-form';
import { FormField, IconButton, Inline, Toggle } from '../../../components';

/** A text field with the switch, bound to `switchName`, that puts its value on the card. */
export default function SwitchedField({
  form,
  name,
  switchName = `isShown.${name}`,
  label,
  onRemove,
  ...fieldProps
}) {
  const isShown = useWatch({ control: form.control, name: switchName });
  const controls = (
    <Inline gap="sm">
      {onRemove && (
        <IconButton icon="close" size={20} label={`Remove ${label}`} onPress={onRemove} />
      )}
      <FormField form={form} name={switchName} as={Toggle} label={`Show ${label}`} />
    </Inline>
  );
  return (
    <FormField
      form={form}
      name={name}
      label={label}
      hint={isShown === false ? 'Hidden from your card' : undefined}
      trailing={controls}
      {...fieldProps}
    />
  );
}
