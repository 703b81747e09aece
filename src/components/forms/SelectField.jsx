import PickerField from './PickerField';
import PickerSheet from './PickerSheet';

export default function SelectField({ options, value, onChange, searchable, ...field }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerField text={chosen?.label} placeholder="Choose" {...field}>
      {(sheet) => (
        <PickerSheet
          {...sheet}
          options={options}
          value={value}
          onChange={onChange}
          searchable={searchable}
        />
      )}
    </PickerField>
  );
}
