import { isDeepStrictEqual } from 'node:util';
import { MAX_IN_FILTER_VALUES, splitIntoChunks } from '../../shared/collections.js';

/** `before` or `after` may be null, as in a trigger. */
export const hasChangedFields = (before, after, fields) =>
  fields.some((field) => !isDeepStrictEqual(before?.[field], after?.[field]));

/** Whether `record` already holds every value of `fields`, so that writing them can be skipped. */
export const hasFieldValues = (record, fields) =>
  !hasChangedFields(record, fields, Object.keys(fields));

/** Returns the id to continue after, or null when `page` was the last. */
export const getNextCursor = (page, pageSize) => (page.length === pageSize ? page.at(-1).id : null);

/** Runs `buildQuery(chunk)` for each chunk of `values` that fits an `in` filter. */
export async function findInChunks(reader, values, buildQuery) {
  const chunks = splitIntoChunks([...new Set(values)], MAX_IN_FILTER_VALUES);
  const pages = await Promise.all(chunks.map((chunk) => reader.find(buildQuery(chunk))));
  return pages.flat();
}
