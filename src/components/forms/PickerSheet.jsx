import Sheet from '../Sheet';
import { useSelect } from '../useSelect';
import OptionList from './OptionList';

const SEARCH_FROM = 10;

export default function PickerSheet({
  options,
  value,
  onChange,
  searchable = options.length >= SEARCH_FROM,
  onClose,
  ...sheet
}) {
  const pick = useSelect((picked) => {
    onChange(picked);
    onClose();
  });
  return (
    <Sheet {...sheet} onClose={onClose} scroll={false} tall={searchable}>
      <OptionList options={options} value={value} searchable={searchable} onPick={pick} />
    </Sheet>
  );
}
