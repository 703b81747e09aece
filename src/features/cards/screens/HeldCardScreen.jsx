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

const SHARING_TITLES = { active: 'They have your card', stopped: "They don't have your card" };

export default function HeldCardScreen({ route }) {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const holder = useDocument(getHolderPath(useUid(), contactId)).data;
  const sharingTitle = SHARING_TITLES[holder?.status];
  const cardQuery = { ...contact, data: contact.data && contact.data.card };

  return (
    <Screen scroll title="Business card">
      <QueryView query={cardQuery} empty={NO_CARD} skeleton={<Skeleton shape="card" count={1} />}>
        {(card) => <CardDetails card={card} />}
      </QueryView>
      {sharingTitle && (
        <Card divided>
          <MenuRow
            icon="swap-horizontal"
            title={sharingTitle}
            trailing={<SharingButton holder={holder} />}
          />
        </Card>
      )}
    </Screen>
  );
}
