import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Button, Card, Inline, Pill, Row, Text } from '../../../components';
import { formatContactSummary } from '../services/contactLabels';

const MAX_VISIBLE_CONTACTS = 4;
const MATCH_LABELS = { email: 'Same email', phone: 'Same phone' };
const SUGGESTION_HINTS = {
  email: 'Could be a shared mailbox',
  phone: 'Could be a shared line',
  name: 'Same name only',
};

export default function DuplicateCard({ item: group, onDismiss }) {
  const navigation = useNavigation();
  const { contacts, isMatch, kind, text } = group;
  const { name } = group.plan.fields;
  const hiddenCount = contacts.length - MAX_VISIBLE_CONTACTS;
  const openMerge = () =>
    navigation.navigate('MergeContacts', { contactIds: contacts.map(({ id }) => id) });

  return (
    <Card role="group" aria-label={`${isMatch ? 'Duplicate' : 'Suggestion'}: ${name}`}>
      <Inline wrap gap="sm" align="center">
        <Pill
          label={isMatch ? MATCH_LABELS[kind] : 'Suggestion'}
          tone={isMatch ? 'accent' : 'neutral'}
        />
        <Text variant="secondary" numberOfLines={1}>
          {isMatch ? text : SUGGESTION_HINTS[kind]}
        </Text>
      </Inline>
      <View>
        {contacts.slice(0, MAX_VISIBLE_CONTACTS).map((contact) => (
          <Row
            key={contact.id}
            leading={
              <Avatar id={contact.id} name={contact.name} photoUrl={contact.photoUrl} size={40} />
            }
            title={contact.name}
            subtitle={formatContactSummary(contact)}
          />
        ))}
      </View>
      {hiddenCount > 0 && <Text variant="secondary">and {countOf(hiddenCount, 'other')}</Text>}
      <Inline wrap gap="sm" justify="flex-end">
        <Button
          title="Keep separate"
          label={`Keep separate: ${name}`}
          kind="neutral"
          size="small"
          onPress={() => onDismiss(group)}
        />
        <Button
          title="Review"
          label={`Review ${name}`}
          kind="tinted"
          size="small"
          onPress={openMerge}
        />
      </Inline>
    </Card>
  );
}
