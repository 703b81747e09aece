const PAGE = 500;

export const changedSince = ({ path, cursor }) => ({
  path,
  orderBy: [
    ['updatedAt', 'asc'],
    ['__name__', 'asc'],
  ],
  startAfter: cursor && [new Date(cursor.updatedAt), cursor.id],
  limit: PAGE,
});
