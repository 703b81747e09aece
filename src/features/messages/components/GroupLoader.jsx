import { FallbackScreen } from '../../../components';
import { useGroup } from '../hooks/useGroup';
import { NOT_IN_GROUP } from '../services/restrictions';

/** Renders `children(group)`, or a screen named `title` that says why the group isn't there. */
export default function GroupLoader({ conversationId, title, children }) {
  const query = useGroup(conversationId);
  if (query.data) return children(query.data);
  return <FallbackScreen title={title} query={query} empty={NOT_IN_GROUP} />;
}
