import Button from '../Button';
import FormError from './FormError';

/** A `Button` that is busy while `form` submits, below the form's `FormError`. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <FormError form={form} />
      <Button busy={form.isSubmitting} {...buttonProps} />
    </>
  );
}
