import { useNavigation } from '@react-navigation/native';
import { Card, Icon, MenuRow, ProgressBar, Section, Stack } from '../../../components';
import { useFirstSteps } from '../hooks/useFirstSteps';

export default function FirstSteps() {
  const navigation = useNavigation();
  const { steps, doneCount, isVisible, hideSteps } = useFirstSteps();
  if (!isVisible) return null;

  return (
    <Section
      title="First steps"
      action={{ title: 'Hide', label: 'Hide first steps', onPress: hideSteps }}
    >
      <Stack>
        <ProgressBar
          value={doneCount}
          max={steps.length}
          label={`${doneCount} of ${steps.length} steps done`}
        />
        <Card divided>
          {steps.map(({ routeName, icon, title, hint, isDone }) => (
            <MenuRow
              key={routeName}
              icon={icon}
              title={title}
              hint={isDone ? 'Done' : hint}
              trailing={isDone ? <Icon name="checkmark-circle" tone="accent" /> : undefined}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Card>
      </Stack>
    </Section>
  );
}
