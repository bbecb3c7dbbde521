import { randomUUID } from 'node:crypto';
import { CodedError } from '../../libs/errors.js';
import { KINDS, RECORD_PATHS } from '../../libs/records/kinds.js';
import { groupCommits } from '../database/groupCommit.js';
import { answers, idParams, instant, object } from '../schemas.js';
import { mergeRecord } from './merge.js';
import { recordRepository } from './records.js';
import { page, sentRecord, storedRecord } from './schemas.js';

const PAGE_SIZE = 500;

export async function syncRoutes(app, { database, now, newId = randomUUID }) {
  const records = recordRepository(database, now);
  const commit = groupCommits(database);

  app.get(
    '/sync',
    { schema: { querystring: object({ since: instant }, []), response: answers(200, page) } },
    async ({ userId, query }) => {
      const since = query.since ? Date.parse(query.since) : 0;
      const found = records.storedAfter(userId, since, PAGE_SIZE + 1);
      const rows = found.slice(0, PAGE_SIZE);
      const changed = Object.fromEntries(KINDS.map((kind) => [kind, []]));
      for (const { kind, record } of rows) changed[kind].push(record);
      const cursor = new Date(rows.at(-1)?.stamp ?? since).toISOString();
      return { ...changed, cursor, more: found.length > rows.length };
    }
  );

  for (const kind of KINDS) {
    const schema = {
      params: idParams,
      body: sentRecord(kind),
      response: answers(200, storedRecord(kind))
    };
    app.put(`${RECORD_PATHS[kind]}/:id`, { schema }, async ({ userId, params: { id }, body }) => {
      if (body.id && body.id !== id) {
        throw new CodedError('invalid', 'The id in the body differs from the one in the path.');
      }
      return commit(() => {
        const stored = records.find(userId, kind, id);
        const sent = { ...body, id, ownerId: userId };
        const versions = mergeRecord(kind, stored, sent, { now, newId });
        for (const version of versions) records.store(kind, version);
        return (versions[0] ?? stored).record;
      });
    });
  }
}
