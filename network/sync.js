import { RECORD_PATHS } from '../libs/records/kinds.js';
import { withoutContent } from '../libs/records/versions.js';
import { expectAnswer } from './client.js';

// A page holds hundreds of records, so it gets longer than a single one.
const PAGE_TIMEOUT_MS = 60 * 1000;

export const syncCalls = (send) => ({
  async pullPage(since) {
    const page = await send({ url: '/sync', params: { since }, timeout: PAGE_TIMEOUT_MS });
    return expectAnswer(page, ({ cursor }) => cursor);
  },

  async pushRecord(kind, record) {
    const url = `${RECORD_PATHS[kind]}/${encodeURIComponent(record.id)}`;
    const data = record.deleted ? withoutContent(record) : record;
    const winner = await send({ method: 'put', url, data });
    return expectAnswer(winner, ({ id }) => id === record.id);
  }
});
