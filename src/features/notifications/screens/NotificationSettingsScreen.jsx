import { View } from 'react-native';
import { GroupLabel, QueryView, Screen, SwitchRow, Text } from '../../../components';
import PushStatus from '../components/PushStatus';
import { useKindSwitches } from '../hooks/useKindSwitches';

export default function NotificationSettingsScreen() {
  const { query, setKind } = useKindSwitches();
  return (
    <Screen title="Notification settings" scroll>
      <PushStatus />
      <QueryView query={query}>
        {(groups) => (
          <View>
            {groups.map(({ title, switches }) => (
              <View key={title}>
                <GroupLabel>{title}</GroupLabel>
                {switches.map(({ kind, icon, label, hint, isOn }) => (
                  <SwitchRow
                    key={kind}
                    icon={icon}
                    title={label}
                    hint={hint}
                    value={isOn}
                    onChange={(value) => setKind(kind, value)}
                  />
                ))}
              </View>
            ))}
          </View>
        )}
      </QueryView>
      <Text variant="secondary">
        Anything you turn off still appears in your list, with no push, banner or badge.
      </Text>
    </Screen>
  );
}
