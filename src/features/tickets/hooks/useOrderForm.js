import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components';

/**
 * The state that Register and Issue a ticket share. `findError(ticketType, quantity)` applies the
 * sales rules, and `onSubmit` receives the values with a `registrationId` that a retry reuses.
 */
export function useOrderForm({
  schema,
  defaultValues,
  draftKey,
  ticketTypes,
  findError,
  onSubmit,
}) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const firstAvailableType = ticketTypes.find((type) => !findError(type, 1));
  const form = useSchemaForm({
    schema,
    draftKey,
    defaultValues: { ticketTypeId: firstAvailableType?.id ?? null, quantity: 1, ...defaultValues },
  });

  const [ticketTypeId, quantity] = useWatch({
    control: form.control,
    name: ['ticketTypeId', 'quantity'],
  });
  const ticketType = ticketTypes.find(({ id }) => id === ticketTypeId);
  const isBusy = form.isSubmitting || isSubmitted;
  // While submitting, the live `sold` may already include this order.
  const error = ticketType && !isBusy ? findError(ticketType, quantity) : null;

  const submit = form.submit(async (values) => {
    await onSubmit({ ...values, registrationId: form.getRequestId(values) });
    setIsSubmitted(true);
  });

  return {
    form,
    options: ticketTypes.map((type) => ({ ticketType: type, error: findError(type, 1) })),
    ticketType,
    quantity,
    error,
    canSubmit: Boolean(ticketType) && !error,
    isBusy,
    submit,
  };
}
