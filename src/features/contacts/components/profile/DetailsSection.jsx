import { getCallUrl, getMailUrl, getWebUrl } from '@lapel/functions/shared/contactUrls';
import { LINK_KINDS, linkKindOf, shortUrl } from '@lapel/functions/shared/socialLinks';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  Icon,
  IconButton,
  MenuRow,
  Row,
  Section,
  Text,
  useCopyText,
} from '../../../../components';
import { usePersonActions } from '../../hooks/usePersonActions';

const describePhone = (value) => ({
  value,
  label: 'Phone',
  icon: 'call-outline',
  url: getCallUrl(value),
});

const describeEmail = (value) => ({
  value,
  label: 'Email',
  icon: 'mail-outline',
  url: getMailUrl(value),
});

function describeLink(value) {
  const { label, icon } = LINK_KINDS[linkKindOf(value)];
  return { value, text: shortUrl(value), label, icon, url: getWebUrl(value) };
}

export default function DetailsSection({ person, hasCard, isEditable }) {
  const navigation = useNavigation();
  const { openUrl } = usePersonActions(person);
  const copyText = useCopyText();
  const details = [
    ...person.phones.map(describePhone),
    ...person.emails.map(describeEmail),
    ...person.urls.map(describeLink),
  ];
  if (details.length === 0 && !hasCard && !isEditable) return null;

  const handleEdit = () => navigation.navigate('EditContact', { contactId: person.id });
  const editAction = isEditable && { title: 'Edit', label: 'Edit details', onPress: handleEdit };
  return (
    <Section title="Details" action={editAction}>
      <Card divided>
        {details.map(({ value, text = value, label, icon, url }, index) => (
          <Row
            key={index}
            leading={<Icon name={icon} />}
            title={<Text>{text}</Text>}
            subtitle={label}
            onPress={url ? () => openUrl(url) : undefined}
            trailing={
              <IconButton
                icon="copy-outline"
                size={18}
                label={`Copy ${text}`}
                onPress={() => copyText(value)}
              />
            }
          />
        ))}
        {details.length === 0 && (
          <MenuRow icon="add" title="Add a phone, email or link" onPress={handleEdit} />
        )}
        {hasCard && (
          <Row
            leading={<Icon name="card-outline" />}
            title={<Text>Business card</Text>}
            subtitle="Kept up to date by them"
            trailing={<Icon name="chevron-forward" size={18} />}
            onPress={() => navigation.navigate('HeldCard', { contactId: person.id })}
          />
        )}
      </Card>
    </Section>
  );
}
