import { getDirectChatId } from '@lapel/functions/shared/messages';
import { imagePath } from '@lapel/functions/shared/schemas';
import { useUid } from '../../../data';
import Thread from '../components/Thread';

export default function DirectChatScreen({ route }) {
  const { userId, name } = route.params;
  // Params can come from a link, so `photoUrl` is dropped unless it is an image path.
  const photoUrl = imagePath.safeParse(route.params.photoUrl).data;
  const conversationId = getDirectChatId(useUid(), userId);
  return (
    <Thread key={conversationId} conversationId={conversationId} peerProfile={{ name, photoUrl }} />
  );
}
