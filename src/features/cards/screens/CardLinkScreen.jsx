import { OWN_CARD_MESSAGE } from '@lapel/functions/shared/cards/card';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  Skeleton,
  Text,
  toast,
} from '../../../components';
import { isRefusal, useDevice, useOnline, useUid } from '../../../data';
import { useContact } from '../../contacts';
import CardDetails from '../components/CardDetails';
import ScanResultSheet from '../components/ScanResultSheet';
import { useCardCapture } from '../hooks/useCardCapture';
import { useLinkedCard } from '../hooks/useLinkedCard';

export default function CardLinkScreen({ navigation, route }) {
  const uid = useUid();
  const isOnline = useOnline();
  const { haptics } = useDevice();
  const linkedCard = useLinkedCard(route.params);
  const { scan, exchangeCards, closeScan } = useCardCapture();
  const { ownerId, card, isExchanged, isPartial } = linkedCard.data ?? {};
  const contact = useContact(ownerId).data;

  async function saveCard({ sendsCard }) {
    await exchangeCards({ token: route.params.token, ownerId, name: card.name, sendsCard });
    haptics.success();
  }

  function viewContact() {
    if (scan) closeScan();
    navigation.navigate('Contact', { contactId: scan?.contactId ?? ownerId });
  }

  function renderFooter() {
    if (!card) return null;
    if (ownerId === uid)
      return <Button title="Open my card" onPress={() => navigation.replace('MyCard')} />;
    if (contact && (isExchanged || scan))
      return <Button title="Open contact" icon="person-outline" onPress={viewContact} />;
    return <ExchangePrompt onSave={(options) => saveCard(options).catch(toast.error)} />;
  }

  return (
    <Screen scroll title="Business card" footer={renderFooter()}>
      {isRefusal(linkedCard.error) ? (
        <EmptyState
          icon="unlink-outline"
          tone="neutral"
          title={linkedCard.error.message}
          hint="Ask its owner for a new link or code."
        />
      ) : (
        <QueryView query={linkedCard} skeleton={<Skeleton shape="card" count={1} />}>
          {() => <CardDetails card={card} />}
        </QueryView>
      )}
      {ownerId === uid && <Notice message={OWN_CARD_MESSAGE} />}
      {isPartial && !isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="You can save this card now. The rest of it arrives when you're back online."
        />
      )}
      {scan && <ScanResultSheet scan={scan} onClose={closeScan} onViewContact={viewContact} />}
    </Screen>
  );
}

function ExchangePrompt({ onSave }) {
  return (
    <>
      <Text variant="secondary" align="center">
        {"Send your card in return? Either way, they'll see your name."}
      </Text>
      <Button
        title="Save and send my card"
        icon="swap-horizontal"
        onPress={() => onSave({ sendsCard: true })}
      />
      <Button
        kind="tinted"
        title="Save without sending mine"
        onPress={() => onSave({ sendsCard: false })}
      />
    </>
  );
}
