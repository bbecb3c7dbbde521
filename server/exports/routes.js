import { create as attachment } from 'content-disposition';
import { CodedError } from '../../libs/errors.js';
import {
  answers,
  array,
  idParams,
  instant,
  integer,
  nothing,
  object,
  string,
  text,
  uuid
} from '../schemas.js';
import { keptExportRepository } from './keptExports.js';

const MEGABYTE = 1024 * 1024;
const LIMITS = { maxFileBytes: 10 * MEGABYTE, maxTotalBytes: 100 * MEGABYTE, maxFiles: 1000 };
const MIME_TYPES = ['image/png', 'image/svg+xml'];

// A device writes a file under this name, so it holds no path and no control character.
const fileName = { ...text(120), pattern: '^(?!\\.)[^/\\\\\\p{Cc}]+$' };
const kept = object({ id: uuid, fileName, mimeType: string, size: integer, createdAt: instant });
const list = object({
  exports: array(kept),
  usedBytes: integer,
  maxFileBytes: integer,
  maxTotalBytes: integer,
  maxFiles: integer
});

const notFound = () => new CodedError('notFound', 'This account has no such export.');

export async function exportRoutes(app, { database, now, exportLimits }) {
  const limits = { ...LIMITS, ...exportLimits };
  const keptExports = keptExportRepository(database, now);

  app.removeAllContentTypeParsers();
  for (const mimeType of MIME_TYPES) {
    app.addContentTypeParser(mimeType, { parseAs: 'buffer' }, async (request, bytes) => ({
      mimeType,
      bytes
    }));
  }

  app.post(
    '/exports',
    {
      bodyLimit: limits.maxFileBytes,
      schema: { querystring: object({ fileName }), response: answers(201, kept) }
    },
    async ({ userId, query, body }, reply) => {
      if (!body?.bytes.length) throw new CodedError('invalid', 'The file is empty.');
      const { files, usedBytes } = keptExports.usage(userId);
      if (files >= limits.maxFiles || usedBytes + body.bytes.length > limits.maxTotalBytes) {
        throw new CodedError('quotaExceeded', 'This account has no room for the file.', limits);
      }
      reply.code(201);
      return keptExports.add(userId, { ...body, fileName: query.fileName });
    }
  );

  app.get('/exports', { schema: { response: answers(200, list) } }, async ({ userId }) => ({
    exports: keptExports.list(userId),
    ...keptExports.usage(userId),
    ...limits
  }));

  app.get(
    '/exports/:id',
    { schema: { params: idParams, response: answers(200, { ...string, format: 'binary' }) } },
    async ({ userId, params }, reply) => {
      const file = keptExports.find(userId, params.id);
      if (!file) throw notFound();
      reply.type(file.mimeType).header('content-disposition', attachment(file.fileName));
      return file.bytes;
    }
  );

  app.delete(
    '/exports/:id',
    { schema: { params: idParams, response: answers(204, nothing) } },
    async ({ userId, params }, reply) => {
      if (!keptExports.remove(userId, params.id)) throw notFound();
      return reply.code(204).send();
    }
  );
}
