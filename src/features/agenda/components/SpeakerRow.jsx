import { joinLabels } from '@lapel/functions/shared/text';
import { Avatar, Icon, Row } from '../../../components';

export default function SpeakerRow({ item: speaker, onOpen }) {
  return (
    <Row
      leading={<Avatar id={speaker.id} name={speaker.name} photoUrl={speaker.photoUrl} />}
      title={speaker.name}
      subtitle={joinLabels(speaker.jobTitle, speaker.company)}
      lines={2}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => onOpen(speaker.id)}
    />
  );
}
