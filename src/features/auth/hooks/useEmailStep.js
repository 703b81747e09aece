import { codeRequestSchema } from '@lapel/functions/shared/signIn';
import { useNavigation } from '@react-navigation/native';
import { useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';

export function useEmailStep() {
  const navigation = useNavigation();
  const request = useCommand('requestSignInCode');
  const form = useSchemaForm({ schema: codeRequestSchema, defaultValues: { email: '' } });

  const sendCode = form.submit(async ({ email }) => {
    await request.run({ email });
    navigation.navigate('SignInCode', { email });
  });

  return { form, sendCode, isSending: request.isBusy };
}
