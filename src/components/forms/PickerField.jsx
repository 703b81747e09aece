import { useState } from 'react';
import { themedStyles } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import Underline from './Underline';

/** A field whose value is chosen in a sheet. `children` gets the sheet's props and draws it. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  disabled,
  style,
  children,
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} isActive={isOpen} style={style}>
      <Touchable
        role="button"
        aria-label={`${label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      >
        <Underline isActive={isOpen} error={error}>
          <Text
            tone={text && !disabled ? 'text' : 'secondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {text || placeholder}
          </Text>
          <Icon name={disabled ? 'lock-closed-outline' : icon} size={18} />
        </Underline>
      </Touchable>
      {children({ visible: isOpen, title: label, onClose: () => setIsOpen(false) })}
    </Field>
  );
}

const useStyles = themedStyles(() => ({ value: { flex: 1, fontSize: 16, paddingVertical: 8 } }));
