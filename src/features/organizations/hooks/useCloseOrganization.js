import { closureSchema } from '@lapel/functions/shared/organization';
import { useNavigation } from '@react-navigation/native';
import { toast, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

export function useCloseOrganization() {
  const navigation = useNavigation();
  const { orgId, org } = useActiveOrg();
  const { run } = useCommand('closeOrganization');
  const form = useSchemaForm({ schema: closureSchema, defaultValues: { name: '' } });

  const closeOrganization = form.submit(async ({ name }) => {
    await run({ orgId, name });
    toast.show(`${org.name} is closed.`);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });

  return { org, form, closeOrganization };
}
