// Forms and their fields. docs/forms.md lists each part's props.
export { default as CurrencyField } from './CurrencyField';
export { default as DateField } from './DateField';
export { default as DateSheet } from './DateSheet';
export { default as Field } from './Field';
export { default as FormError } from './FormError';
export { default as FormField } from './FormField';
export { default as MoneyField } from './MoneyField';
export { default as NumberField } from './NumberField';
export { default as PhotoField } from './PhotoField';
export { default as PickerSheet } from './PickerSheet';
export { default as SelectField } from './SelectField';
export { default as Stepper } from './Stepper';
export { default as SubmitButton } from './SubmitButton';
export { default as TagField } from './TagField';
export { default as TextField } from './TextField';
export { default as TimeField } from './TimeField';
export { default as TimeZoneField } from './TimeZoneField';
export { useSchemaForm } from './useSchemaForm';
