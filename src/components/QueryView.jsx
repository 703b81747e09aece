import QueryFallback from './QueryFallback';
import { useQueryState } from './useQueryState';

/** With no `empty`, an empty list is handed to `children` like any other. */
export default function QueryView({ query, empty, children, ...fallback }) {
  const state = useQueryState(query);
  const drawsOwnEmpty = state === 'empty' && empty === undefined && query.data;
  if (state === 'ready' || drawsOwnEmpty) return children(query.data);
  return <QueryFallback state={state} query={query} empty={empty} {...fallback} />;
}
