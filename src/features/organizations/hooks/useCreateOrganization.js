import { isTimeZone } from '@lapel/functions/shared/dates';
import { isCurrency } from '@lapel/functions/shared/money';
import { organizationSchema } from '@lapel/functions/shared/organization';
import { useSchemaForm } from '../../../components';
import { useCommand, useDevice } from '../../../data';
import { useEnterOrg } from './useEnterOrg';

const defaultsFor = ({ currency, timezone }) => ({
  name: '',
  currency: isCurrency(currency) ? currency : null,
  timezone: isTimeZone(timezone) ? timezone : null,
});

export function useCreateOrganization() {
  const device = useDevice();
  const { run } = useCommand('createOrganization');
  const { enter, isEntering } = useEnterOrg();
  const form = useSchemaForm({
    schema: organizationSchema,
    defaultValues: defaultsFor(device.locale()),
    draftKey: 'new-organization',
  });

  const create = form.submit(async (details) => {
    const { orgId } = await run({ ...details, id: form.getRequestId(details) });
    enter(orgId, 'Invite');
  });

  return { form, create, isCreating: form.isSubmitting || isEntering };
}
