import { formatOfferTerm } from '@lapel/functions/shared/member-import/labels';
import { StyleSheet } from 'react-native';
import { Button, Inline, Pill, Text } from '../../../components';
import { useMemberOffers, useOfferResponses } from '../hooks/useMemberOffers';
import OrgCard from './OrgCard';

/** A card for each imported membership that the user hasn't accepted or declined. */
export default function MemberOffers({ fallback = null }) {
  const offers = useMemberOffers();
  const { acceptOffer, declineOffer, acceptingOrgId } = useOfferResponses();
  if (offers.length === 0) return fallback;

  return offers.map((offer) => (
    <OrgCard key={offer.org.id} org={offer.org} coverHeight={72}>
      <Pill label={formatOfferTerm(offer)} />
      <Text tone="secondary" align="center">
        {offer.memberNumber
          ? `Membership ${offer.memberNumber} is waiting for you.`
          : 'Your membership is waiting for you.'}
      </Text>
      <Inline gap="sm" style={styles.buttons}>
        <Button
          title="Decline"
          label={`Decline membership of ${offer.org.name}`}
          kind="neutral"
          style={styles.button}
          onPress={() => declineOffer(offer)}
        />
        <Button
          title="Accept"
          label={`Accept membership of ${offer.org.name}`}
          busy={acceptingOrgId === offer.org.id}
          style={styles.button}
          onPress={() => acceptOffer(offer)}
        />
      </Inline>
    </OrgCard>
  ));
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'stretch' },
  button: { flex: 1 },
});
