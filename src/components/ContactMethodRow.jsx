import { useDevice } from '../data';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import { toast } from './toast';
import { useCopyText } from './useCopyText';

/** A phone number, email address or link. Shows `text`, opens `url` and copies `value`. */
export default function ContactMethodRow({ icon, label, text, value = text, url }) {
  const { links } = useDevice();
  const copyText = useCopyText();
  const openUrl = () => links.open(url).catch(toast.error);

  return (
    <Row
      leading={<Icon name={icon} />}
      title={<Text>{text}</Text>}
      subtitle={label}
      onPress={url ? openUrl : undefined}
      trailing={
        <IconButton
          icon="copy-outline"
          size={18}
          label={`Copy ${text}`}
          onPress={() => copyText(value)}
        />
      }
    />
  );
}
