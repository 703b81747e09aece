import { getHolderPath } from '@lapel/functions/shared/paths/cards';
import { Card, MenuRow, QueryView, Screen, Skeleton } from '../../../components';
import { useDocument, useUid } from '../../../data';
import { useContact } from '../../contacts';
import CardDetails from '../components/CardDetails';
import SharingButton from '../components/SharingButton';

const NO_CARD = {
  icon: 'id-card-outline',
  title: "You don't have this person's card",
  hint: 'Scan their code, or ask them for their link.',
};

const SHARING_HINTS = { active: 'They have it', stopped: "They don't have it" };

export default function HeldCardScreen({ route }) {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const holder = useDocument(getHolderPath(useUid(), contactId)).data;
  const sharingHint = SHARING_HINTS[holder?.status];
  const cardQuery = { ...contact, data: contact.data && contact.data.card };

  return (
    <Screen scroll title="Business card">
      <QueryView query={cardQuery} empty={NO_CARD} skeleton={<Skeleton shape="card" count={1} />}>
        {(card) => <CardDetails card={card} />}
      </QueryView>
      {sharingHint && (
        <Card divided>
          <MenuRow
            icon="swap-horizontal"
            title="Your card"
            hint={sharingHint}
            trailing={<SharingButton holder={holder} />}
          />
        </Card>
      )}
    </Screen>
  );
}
