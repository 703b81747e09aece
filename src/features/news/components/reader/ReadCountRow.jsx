import { formatPeopleCount } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../../components';
import { useDelivery } from '../../hooks/useDelivery';
import { formatDeliverySummary } from '../../services/labels';

export default function ReadCountRow({ post }) {
  const navigation = useNavigation();
  const { delivery, readCount } = useDelivery({ orgId: post.orgId, postId: post.id });
  return (
    <Card divided>
      <MenuRow
        icon="stats-chart-outline"
        title={readCount === undefined ? 'Delivery' : `Read by ${formatPeopleCount(readCount)}`}
        hint={delivery.data ? formatDeliverySummary(delivery.data) : 'Only staff see this'}
        onPress={() => navigation.navigate('PostDelivery', { postId: post.id })}
      />
    </Card>
  );
}
