import { useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { toast } from '../toast';
import { firstMessage } from './errorMessages';
import TextField from './TextField';

/** Binds any controlled field to one name in a `useSchemaForm` form. */
export default function FormField({
  form,
  name,
  as: Input = TextField,
  onChange,
  onBlur,
  ...props
}) {
  const { control, inputs } = form;
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  const input = useRef(null);

  useEffect(() => {
    inputs.set(name, input);
    return () => {
      inputs.delete(name);
    };
  }, [inputs, name]);

  // A picker can't take the keyboard's focus and may be scrolled out of sight, so it is named.
  useImperativeHandle(ref, () => ({
    focus: () =>
      input.current?.focus
        ? input.current.focus()
        : toast.error(`Check "${props.label ?? props.title}".`),
  }));

  return (
    <Input
      {...props}
      ref={input}
      value={value}
      error={fieldState.error && firstMessage(fieldState.error)}
      onChange={(next) => {
        field.onChange(next);
        onChange?.(next);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
