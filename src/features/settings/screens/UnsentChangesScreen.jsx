import { QueryList, Screen, Text } from '../../../components';
import { useUnsentChanges } from '../../auth';
import UnsentChange from '../components/UnsentChange';

export default function UnsentChangesScreen() {
  const { refused, waiting } = useUnsentChanges();
  return (
    <Screen title="Unsent changes">
      <QueryList
        query={{ data: [...refused, ...waiting] }}
        row={UnsentChange}
        padded
        header={
          waiting.length > 0 ? (
            <Text tone="secondary">
              Waiting changes are safe on this phone, and go by themselves once it connects.
            </Text>
          ) : null
        }
        empty={{
          icon: 'cloud-done-outline',
          title: 'Everything is sent',
          hint: "What you change while you're offline waits here until you're back.",
        }}
      />
    </Screen>
  );
}
