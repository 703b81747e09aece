import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Inline, Stack } from '../../../components';
import { createEntry } from '../services/cardForm';
import SwitchedField from './SwitchedField';

/** Edits a list of `{ value, isShown }`. `suggestion` is a value offered while the list is blank. */
export default function EntryListField({
  form,
  name,
  label,
  addLabel,
  maxCount,
  suggestion,
  ...fieldProps
}) {
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name });
  const entries = useWatch({ control: form.control, name });
  const canAdd = entries.length < maxCount && entries.every((entry) => entry.value);
  const isBlank = entries.every((entry) => !entry.value);
  const canRemove = entries.length > 1 || !isBlank;

  return (
    <Stack gap="xs">
      <Stack gap="lg">
        {fields.map((field, index) => (
          <SwitchedField
            key={field.id}
            form={form}
            name={`${name}.${index}.value`}
            switchName={`${name}.${index}.isShown`}
            label={index === 0 ? label : `${label} ${index + 1}`}
            autoCapitalize="none"
            autoCorrect={false}
            onRemove={canRemove ? () => remove(index) : undefined}
            {...fieldProps}
          />
        ))}
      </Stack>
      <Inline wrap>
        {canAdd && (
          <AddButton
            title={addLabel}
            onPress={() => append(createEntry(), { focusName: `${name}.${fields.length}.value` })}
          />
        )}
        {isBlank && suggestion ? (
          <AddButton
            title={`Use ${suggestion}`}
            onPress={() => replace([createEntry(suggestion)])}
          />
        ) : null}
      </Inline>
    </Stack>
  );
}

function AddButton(props) {
  return <Button kind="tinted" size="small" icon="add" {...props} />;
}
