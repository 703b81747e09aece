import { getCallUrl, getMailUrl, getWebUrl } from '@lapel/functions/shared/contactUrls';
import { LINK_KINDS, linkKindOf, shortUrl } from '@lapel/functions/shared/socialLinks';
import { useNavigation } from '@react-navigation/native';
import { Card, ContactMethodRow, Icon, MenuRow, Row, Section, Text } from '../../../../components';

const describePhone = (value) => ({
  text: value,
  label: 'Phone',
  icon: 'call-outline',
  url: getCallUrl(value),
});

const describeEmail = (value) => ({
  text: value,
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
        {details.map((detail, index) => (
          <ContactMethodRow key={index} {...detail} />
        ))}
        {details.length === 0 && (
          <MenuRow icon="add" title="Add a phone, email or link" onPress={handleEdit} />
        )}
        {hasCard && (
          <Row
            leading={<Icon name="id-card-outline" />}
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
