import { buildSubjectJobsQuery } from '../../shared/queries/platform.js';
import { hashOf } from './tokens.js';

const ERASE_BATCH_SIZE = 200;

/** Cancels unsent mail, whose job holds an address and a name for as long as it retries. */
async function erase({ uid, email }, { store }) {
  const pages = await Promise.all(
    [uid, hashOf(email)].map((subjectKey) =>
      store.findPaths(buildSubjectJobsQuery({ subjectKey, limit: ERASE_BATCH_SIZE })),
    ),
  );
  await store.batch((writer) => {
    for (const path of new Set(pages.flat())) writer.remove(path);
  });
  return pages.every((page) => page.length < ERASE_BATCH_SIZE);
}

// There is no `collect`: a job holds only copies of records that the areas export.
export const personalData = { erase };
