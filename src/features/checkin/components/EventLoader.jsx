import { FallbackScreen } from '../../../components';
import { useEvent } from '../../events';
import { EVENT_MISSING } from '../services/emptyStates';

/** Calls `children(event)` once the event of `ids` has loaded, and keeps it for offline use. */
export default function EventLoader({ title, ids, children }) {
  const query = useEvent(ids, { keep: true });
  if (query.data) return children(query.data);
  return <FallbackScreen title={title} query={query} empty={EVENT_MISSING} />;
}
