import { useFormState } from 'react-hook-form';
import Notice from '../Notice';

/** A failure that belongs to no single field. */
export default function FormError({ form }) {
  const { errors } = useFormState({ control: form.control });
  return errors.root?.message ? <Notice tone="danger">{errors.root.message}</Notice> : null;
}
