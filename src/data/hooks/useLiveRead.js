import { useEffect, useMemo, useState } from 'react';
import { idOf, parentOf } from '../changes';
import { useData } from '../context';
import { isRefusal } from '../errors';
import { documentSource, querySource } from '../liveReads';
import { answerLocally } from '../localQuery';
import { changedDocument, applyChanges } from '../overlay';
import { useCached, usePendingChanges, useReadState } from './useReadState';

/** Callers build their query on each render, so it counts as new only when it reads differently. */
function useSteady(source) {
  const [steady, setSteady] = useState(source);
  if (steady?.key === source?.key && steady?.version === source?.version) return steady;
  setSteady(source);
  return source;
}

function useLiveRead(wanted, { keep = false }, overlay) {
  const source = useSteady(wanted);
  const { live, mirror } = useData().parts;
  const [{ value, error, confirmedVersion }, refetch] = useCached(source?.key ?? null, {
    initialData: () => mirror.get(source?.key),
  });
  useEffect(() => (source ? live.watch(source, { keep }) : undefined), [live, source, keep]);

  const changes = usePendingChanges(source && (source.query?.path ?? parentOf(source.key)));
  const isUntouched = changes.length === 0 || isRefusal(error);
  const data = useMemo(
    () => (isUntouched ? value : overlay(source, value, changes)),
    [isUntouched, overlay, source, value, changes],
  );
  const isFresh = Boolean(source) && confirmedVersion === source.version;
  return useReadState({ isWanted: Boolean(source), data, error, isFresh, refetch });
}

const overlayDocument = ({ path }, record, changes) => changedDocument(record, idOf(path), changes);

const overlayList = ({ query }, records, changes) =>
  answerLocally(query, applyChanges(records ?? [], changes));

/** A live document; `data` is null when it doesn't exist. */
export const useDocument = (path, options = {}) =>
  useLiveRead(path ? documentSource(path) : null, options, overlayDocument);

/** A live list. Readers that share a `key` share one listener, so they must ask the same thing. */
export const useCollection = (query, options = {}) =>
  useLiveRead(query ? querySource(query, options.key) : null, options, overlayList);
