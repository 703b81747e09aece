import { getRoomId } from '@lapel/functions/shared/messages';
import Thread from '../components/Thread';

export default function EventRoomScreen({ route }) {
  const conversationId = getRoomId(route.params);
  return <Thread key={conversationId} conversationId={conversationId} />;
}
