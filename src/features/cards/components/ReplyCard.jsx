import { formatRelative } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { Avatar, Button, Card, Icon, Inline, Stack, Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';

export default function ReplyCard({ item: reply, now, onAccept, onDismiss }) {
  const styles = useStyles();
  const { name, company, email, phone, message, createdAt } = reply;
  return (
    <Card>
      <Stack gap="sm">
        <Inline gap="md">
          <Avatar id={reply.id} name={name} />
          <Stack gap={1} fill>
            <Text variant="rowTitle">{name}</Text>
            <Text variant="secondary">{joinLabels(company, formatRelative(createdAt, now))}</Text>
          </Stack>
        </Inline>
        {email ? <DetailLine icon="mail-outline" text={email} /> : null}
        {phone ? <DetailLine icon="call-outline" text={phone} /> : null}
        {message ? (
          <View style={styles.message}>
            <Text selectable>{message}</Text>
          </View>
        ) : null}
        <Inline wrap>
          <Button
            size="small"
            icon="person-add-outline"
            title="Add to contacts"
            label={`Add to contacts: ${name}`}
            onPress={() => onAccept(reply)}
          />
          <Button
            kind="neutral"
            size="small"
            title="Dismiss"
            label={`Dismiss ${name}`}
            onPress={() => onDismiss([reply])}
          />
        </Inline>
      </Stack>
    </Card>
  );
}

function DetailLine({ icon, text }) {
  const styles = useStyles();
  return (
    <Inline>
      <Icon name={icon} size={17} />
      <Text selectable style={styles.detail}>
        {text}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  detail: { flex: 1 },
  message: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.field },
}));
