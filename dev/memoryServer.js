import axios, { AxiosError } from 'axios';
import { buildApp } from '../server/app.js';
import { openDatabase } from '../server/database/open.js';

// These passwords guard nothing, and tests make many accounts.
const CHEAP_HASH = { N: 16, r: 1, p: 1 };

/**
 * The real Fastify app on an in-memory database, so the rules are written once. `link()` gives one
 * device's connection: hand its `api` to the app as that service, and set its `fault`.
 *
 * A fault is 'offline', 'timeout' (the request is lost), 'lostReply' (it lands, and the answer is
 * lost), or a status such as 401 to answer with. It may be an async function of the request.
 */
export function createMemoryServer(options) {
  const database = openDatabase(':memory:');
  const mails = [];
  const mailer = { send: async (mail) => mails.push(mail) };
  const app = buildApp({ database, mailer, passwordCost: CHEAP_HASH, ...options });
  app.addHook('onClose', async () => database.close());

  async function sendRequest(config, faultOption) {
    const request = {
      method: config.method.toUpperCase(),
      url: axios.getUri({ ...config, baseURL: '' }),
      headers: config.headers.toJSON(),
      body: config.data && Buffer.from(config.data)
    };
    const fault = typeof faultOption === 'function' ? await faultOption(request) : faultOption;
    const createError = (code, response) => new AxiosError(code, code, config, request, response);

    if (fault === 'offline') throw createError(AxiosError.ERR_NETWORK);
    if (fault === 'timeout') throw createError(AxiosError.ETIMEDOUT);
    const reply =
      typeof fault === 'number'
        ? { statusCode: fault, headers: {}, body: '' }
        : await app.inject(request);
    if (fault === 'lostReply') throw createError(AxiosError.ETIMEDOUT);

    const data = config.responseType === 'arraybuffer' ? reply.rawPayload : reply.body;
    const response = { status: reply.statusCode, headers: reply.headers, data, config };
    if (config.validateStatus(response.status)) return response;
    throw createError(AxiosError.ERR_BAD_RESPONSE, response);
  }

  function link() {
    const connection = {
      fault: null,
      api: { baseUrl: 'memory://smalt', adapter: (config) => sendRequest(config, connection.fault) }
    };
    return connection;
  }

  return { app, database, mails, link, close: () => app.close() };
}
