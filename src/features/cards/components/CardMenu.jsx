import { formatPeopleCount } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, Card, MenuRow } from '../../../components';
import { useReplies } from '../hooks/useReplies';
import { useSharingControls } from '../hooks/useSharingControls';
import CardPreviewSheet from './CardPreviewSheet';

export default function CardMenu({ card, token }) {
  const navigation = useNavigation();
  const { resetLink, isBusy } = useSharingControls();
  const replyCount = useReplies().data?.length ?? 0;
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      <Card divided>
        <MenuRow
          icon="eye-outline"
          title="See it as others do"
          hint="In Lapel and on the web"
          onPress={() => setIsPreviewOpen(true)}
        />
        <MenuRow
          icon="people-outline"
          title="Who has my card"
          hint="See them, or stop sharing"
          onPress={() => navigation.navigate('CardHolders')}
        />
        <MenuRow
          icon="arrow-undo-outline"
          title="Details sent back"
          hint={
            replyCount > 0
              ? `${formatPeopleCount(replyCount)} waiting`
              : 'From people without the app'
          }
          trailing={replyCount > 0 ? <Badge count={replyCount} /> : undefined}
          onPress={() => navigation.navigate('CardReplies')}
        />
      </Card>
      <Card divided>
        <MenuRow
          danger
          icon="refresh-outline"
          title="Reset my link"
          hint="Old links and codes stop working"
          disabled={!token || isBusy}
          onPress={() => resetLink(token)}
        />
      </Card>
      <CardPreviewSheet
        card={card}
        token={token}
        visible={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
      />
    </>
  );
}
