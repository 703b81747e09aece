import { useRef } from 'react';
import { SearchField, useHardwareBack } from '../../../../components';

/** The input is uncontrolled, so a keystroke renders only its results. */
export default function ContactSearchField({ isOpen, hasText, onOpenChange, onChangeText }) {
  const inputRef = useRef(null);

  function clearText() {
    inputRef.current.clear();
    onChangeText('');
  }

  function closeSearch() {
    clearText();
    inputRef.current.blur();
    onOpenChange(false);
  }

  useHardwareBack(isOpen && closeSearch);

  return (
    <SearchField
      ref={inputRef}
      placeholder="Search names, companies and notes"
      onFocus={() => onOpenChange(true)}
      onChangeText={onChangeText}
      onClear={hasText ? clearText : undefined}
      onClose={isOpen ? closeSearch : undefined}
    />
  );
}
