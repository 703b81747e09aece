import { getBrowserLink } from '@lapel/functions/shared/cards/links';
import { Button, Sheet, Text, toast } from '../../../components';
import { useDevice, useServices } from '../../../data';
import CardDetails from './CardDetails';

/** With a `token`, also offers the web page, which shows the card as it was last saved. */
export default function CardPreviewSheet({ card, token, visible, onClose }) {
  const { links } = useDevice();
  const { publicUrl } = useServices().settings;
  const openWebPage = () => links.open(`${publicUrl}${getBrowserLink(token)}`).catch(toast.error);
  return (
    <Sheet
      title="As others see it"
      visible={visible}
      onClose={onClose}
      footer={
        token && (
          <Button
            kind="tinted"
            icon="open-outline"
            title="Open its web page"
            onPress={openWebPage}
          />
        )
      }
    >
      <CardDetails card={card} />
      <Text variant="secondary" align="center">
        Only people you give your card to see this. Your email and phone never appear in a
        directory.
      </Text>
    </Sheet>
  );
}
