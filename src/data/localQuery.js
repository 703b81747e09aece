import { withoutDates } from './changes';

const TESTS = {
  '==': (value, wanted) => value === wanted,
  '!=': (value, wanted) => value !== wanted,
  '<': (value, wanted) => value !== null && value < wanted,
  '<=': (value, wanted) => value !== null && value <= wanted,
  '>': (value, wanted) => value !== null && value > wanted,
  '>=': (value, wanted) => value !== null && value >= wanted,
  in: (value, wanted) => wanted.includes(value),
  'not-in': (value, wanted) => !wanted.includes(value),
  'array-contains': (value, wanted) => value?.includes(wanted),
  'array-contains-any': (value, wanted) => wanted.some((item) => value?.includes(item)),
};

const fieldOf = (record, field) =>
  field === '__name__' ? record.id : field.split('.').reduce((map, key) => map?.[key], record);

function compare(a, b, orderBy) {
  const index = b.findIndex((value, position) => value !== a[position]);
  if (index < 0) return 0;
  return (a[index] < b[index] ? -1 : 1) * (orderBy[index][1] === 'desc' ? -1 : 1);
}

/** Answers a query as Firestore would, to put unsent changes in their place in a list. */
export function answerLocally(query, records) {
  const { where = [], orderBy = [], startAfter, limit } = withoutDates(query);
  const fields = [...where, ...orderBy].map(([field]) => field);
  const position = (record) => orderBy.map(([field]) => fieldOf(record, field));
  const matches = (record) =>
    fields.every((field) => fieldOf(record, field) !== undefined) &&
    where.every(([field, test, wanted]) => TESTS[test](fieldOf(record, field), wanted)) &&
    (!startAfter || compare(position(record), startAfter, orderBy) > 0);

  return records
    .filter(matches)
    .sort((a, b) => compare(position(a), position(b), orderBy))
    .slice(0, limit);
}
