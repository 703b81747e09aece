import { useEffect } from 'react';
import { useData } from '../context';
import { documentSource } from '../liveReads';

/** Mirrors each of `paths` for offline use. A path that is already kept costs no read. */
export function useKeptDocuments(paths) {
  const { live, mirror } = useData().parts;
  const serializedPaths = JSON.stringify(paths);

  useEffect(() => {
    const missingPaths = JSON.parse(serializedPaths).filter((path) => !mirror.isKept(path));
    const releases = missingPaths.map((path) => live.watch(documentSource(path), { keep: true }));
    return () => releases.forEach((release) => release());
  }, [live, mirror, serializedPaths]);
}
