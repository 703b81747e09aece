import { listContactMethods } from '@lapel/functions/shared/cards/card';
import { Card, ContactMethodRow, Stack, Text } from '../../../components';
import CardFace from './CardFace';

/** A whole card as its recipients see it: the face, then each way to reach the owner. */
export default function CardDetails({ card }) {
  const contactMethods = listContactMethods(card);
  return (
    <Stack gap="lg">
      <CardFace card={card} />
      {card.headline ? <Text align="center">{card.headline}</Text> : null}
      {contactMethods.length > 0 && (
        <Card divided>
          {contactMethods.map((method) => (
            <ContactMethodRow key={`${method.url} ${method.text}`} {...method} />
          ))}
        </Card>
      )}
    </Stack>
  );
}
