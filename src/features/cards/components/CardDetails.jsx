import { listContactMethods } from '@lapel/functions/shared/cards/card';
import { Card, IconButton, MenuRow, Stack, Text, toast, useCopyText } from '../../../components';
import { useDevice } from '../../../data';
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
            <ContactMethodRow key={`${method.url} ${method.text}`} method={method} />
          ))}
        </Card>
      )}
    </Stack>
  );
}

function ContactMethodRow({ method: { icon, label, text, url } }) {
  const { links } = useDevice();
  const copyText = useCopyText();

  return (
    <MenuRow
      icon={icon}
      title={text}
      hint={label}
      onPress={() => links.open(url).catch(toast.error)}
      trailing={
        <IconButton
          icon="copy-outline"
          size={19}
          label={`Copy ${text}`}
          onPress={() => copyText(text)}
        />
      }
    />
  );
}
