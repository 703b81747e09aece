import { formatDay } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Row } from '../../../components';
import { useContact } from '../../contacts';
import SharingButton from './SharingButton';

export default function HolderRow({ item: holder, now }) {
  const navigation = useNavigation();
  const contact = useContact(holder.id).data;
  const name = contact?.name ?? holder.name;
  const openContact = () => navigation.navigate('Contact', { contactId: holder.id });
  return (
    <Row
      leading={<Avatar id={holder.id} name={name} photoUrl={contact?.photoUrl} />}
      title={name}
      subtitle={joinLabels(formatDay(holder.sharedAt, now), contact?.company)}
      trailing={<SharingButton key={holder.id} holder={{ ...holder, name }} />}
      onPress={contact ? openContact : undefined}
    />
  );
}
