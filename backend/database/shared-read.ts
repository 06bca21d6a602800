import { groupCommit } from './group-commit';

/**
 * For a read that a crowd makes at once. Callers who ask the same while one read runs share the next one, which starts
 * after they asked. So the database does one at a time, and no answer is older than its request.
 */
export function sharedRead<Query, Result>(
  read: (query: Query) => Promise<Result>,
): (query: Query) => Promise<Result> {
  const queue = groupCommit<Query, Result>(async (_lane, queries) => {
    const result = await read(queries[0] as Query);
    return queries.map(() => result);
  });
  return (query) => queue(JSON.stringify(query), query);
}
