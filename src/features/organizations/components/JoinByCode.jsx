import { joinSchema } from '@lapel/functions/shared/organization';
import { StyleSheet } from 'react-native';
import { Button, FormError, FormField, Stack, useSchemaForm } from '../../../components';
import { useJoin } from '../hooks/useJoin';

export default function JoinByCode() {
  const form = useSchemaForm({ schema: joinSchema, defaultValues: { code: '' } });
  const { join, isJoining } = useJoin();
  const submit = form.submit(join);

  return (
    <Stack>
      <FormField
        form={form}
        name="code"
        label="Join by code"
        placeholder="6-character invite code"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <Button title="Join" size="small" busy={isJoining} onPress={submit} style={styles.join} />
        }
      />
      <FormError form={form} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  join: { minWidth: 72 },
});
