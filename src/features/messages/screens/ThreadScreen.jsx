import Thread from '../components/Thread';

export default function ThreadScreen({ route }) {
  const { conversationId } = route.params;
  return <Thread key={conversationId} conversationId={conversationId} />;
}
