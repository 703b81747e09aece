import { MAX_LIST_ITEMS } from '@lapel/functions/shared/contacts/connection';
import { useWatch } from 'react-hook-form';
import { Button, FormField, IconButton, Inline, Stack } from '../../../../components';

/** Edits the array of strings at `name` in `form`. Other props go to each row's `TextField`. */
export default function TextListField({ form, name, label, ...inputProps }) {
  const values = useWatch({ control: form.control, name });
  const canAddRow = Boolean(values.at(-1)) && values.length < MAX_LIST_ITEMS;

  function setValues(nextValues) {
    form.clearErrors(name);
    form.setValue(name, nextValues, { shouldDirty: true });
  }

  const removeRow = (rowIndex) => setValues(values.filter((_value, index) => index !== rowIndex));

  function renderRow(_value, index) {
    const rowLabel = index === 0 ? label : `${label} ${index + 1}`;
    const removeButton = values.length > 1 && (
      <IconButton icon="close" label={`Remove ${rowLabel}`} onPress={() => removeRow(index)} />
    );
    return (
      <FormField
        key={index}
        form={form}
        name={`${name}.${index}`}
        label={rowLabel}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={removeButton}
        {...inputProps}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Stack gap="lg">{values.map(renderRow)}</Stack>
      {canAddRow && (
        <Inline>
          <Button
            kind="tinted"
            size="small"
            icon="add"
            title={`Add another ${label.toLowerCase()}`}
            onPress={() => setValues([...values, ''])}
          />
        </Inline>
      )}
    </Stack>
  );
}
