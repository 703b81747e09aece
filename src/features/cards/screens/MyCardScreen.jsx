import { useState } from 'react';
import {
  ActionTiles,
  Button,
  Notice,
  QueryView,
  Screen,
  Segments,
  Skeleton,
} from '../../../components';
import CardCode from '../components/CardCode';
import CardImageSheet from '../components/CardImageSheet';
import CardMenu from '../components/CardMenu';
import FittedCardFace from '../components/FittedCardFace';
import RecentScanRow from '../components/RecentScanRow';
import { CODE_OPTIONS, useCardCodes } from '../hooks/useCardCodes';
import { useCardSharing } from '../hooks/useCardSharing';
import { useMyCard } from '../hooks/useMyCard';

export default function MyCardScreen({ navigation }) {
  const myCard = useMyCard();
  const openEditor = () => navigation.navigate('EditCard');
  return (
    <Screen
      scroll
      title="My card"
      offlineNote="Your codes still work."
      actions={[{ icon: 'create-outline', label: 'Edit card', onPress: openEditor }]}
      footer={
        <>
          <RecentScanRow />
          <Button
            title="Scan a card"
            icon="scan-outline"
            onPress={() => navigation.navigate('ScanCard')}
          />
        </>
      }
    >
      <QueryView query={myCard} skeleton={<Skeleton shape="card" />}>
        {(card) => <MyCardContent card={card} token={myCard.token} onEdit={openEditor} />}
      </QueryView>
    </Screen>
  );
}

function MyCardContent({ card, token, onEdit }) {
  const [codeType, setCodeType] = useState('exchange');
  const [isImageOpen, setIsImageOpen] = useState(false);
  const code = useCardCodes(card, token)[codeType];
  const { shareLink, copyLink, shareVCard, isLoadingPhoto } = useCardSharing(card, token);
  const isReachable = card.emails.length > 0 || card.phones.length > 0;

  return (
    <>
      <FittedCardFace card={card} />
      <Segments
        label="Kind of code"
        options={CODE_OPTIONS}
        value={codeType}
        onChange={setCodeType}
      />
      <CardCode code={code} />
      {!isReachable && (
        <Notice
          message="No email or phone is on your card."
          action={{ title: 'Add', label: 'Add an email or phone', onPress: onEdit }}
        />
      )}
      <ActionTiles
        actions={[
          { icon: 'share-outline', title: 'Share', disabled: !token, onPress: shareLink },
          { icon: 'link-outline', title: 'Copy link', disabled: !token, onPress: copyLink },
          {
            icon: 'image-outline',
            title: 'As image',
            disabled: !code.text,
            onPress: () => setIsImageOpen(true),
          },
          {
            icon: 'person-add-outline',
            title: 'As vCard',
            busy: isLoadingPhoto,
            onPress: shareVCard,
          },
        ]}
      />
      <CardMenu card={card} token={token} />
      <CardImageSheet
        card={card}
        code={code}
        visible={isImageOpen}
        onClose={() => setIsImageOpen(false)}
      />
    </>
  );
}
