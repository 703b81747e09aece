import SearchField from './SearchField';

/** A controlled `SearchField` with a clear button. */
export default function SearchBar({ value, onChange, ...props }) {
  return (
    <SearchField
      value={value}
      onChangeText={onChange}
      onClear={value ? () => onChange('') : undefined}
      {...props}
    />
  );
}
