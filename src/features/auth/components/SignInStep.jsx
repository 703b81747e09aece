import { IconTile, Screen, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import OfflineNotice from './OfflineNotice';

export default function SignInStep({ icon, title, hint, footer, children }) {
  return (
    <Screen scroll gutter={space.form} footer={footer}>
      <Stack gap="xl">
        <IconTile icon={icon} size={56} />
        <Stack gap="sm">
          <Text variant="hero" role="heading">
            {title}
          </Text>
          <Text tone="secondary">{hint}</Text>
        </Stack>
        <OfflineNotice />
        {children}
      </Stack>
    </Screen>
  );
}
