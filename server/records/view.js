// Withdrawn entries are retained, and nothing reads them.
export const selectRecords = db =>
  db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'records.authorId')
    .leftJoin('files', 'files.key', 'records.fileKey')
    .selectAll('records')
    .select(['users.fullName as authorName', 'files.mime as fileMime', 'files.size as fileSize'])
    .where('records.withdrawnAt', 'is', null);

export const recordView = ({ seq, clientId, withdrawnAt, ...record }) => record;
