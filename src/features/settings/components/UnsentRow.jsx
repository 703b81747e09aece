import { joinLabels } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../components';
import { useUnsentChanges } from '../../auth';

export default function UnsentRow() {
  const navigation = useNavigation();
  const { waiting, refused, count } = useUnsentChanges();
  if (count === 0) return null;

  const counts = [
    refused.length > 0 && `${refused.length} couldn't be saved`,
    waiting.length > 0 && `${waiting.length} waiting to send`,
  ];
  return (
    <Card divided>
      <MenuRow
        icon={refused.length > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
        title="Unsent changes"
        hint={joinLabels(...counts)}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    </Card>
  );
}
