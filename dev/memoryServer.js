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

  async function deliver(config, fault) {
    const request = {
      method: config.method.toUpperCase(),
      url: axios.getUri({ ...config, baseURL: '' }),
      headers: config.headers.toJSON(),
      body: config.data && Buffer.from(config.data)
    };
    const trouble = typeof fault === 'function' ? await fault(request) : fault;
    const failure = (code, response) => new AxiosError(code, code, config, request, response);

    if (trouble === 'offline') throw failure(AxiosError.ERR_NETWORK);
    if (trouble === 'timeout') throw failure(AxiosError.ETIMEDOUT);
    if (typeof trouble === 'number') {
      throw failure(AxiosError.ERR_BAD_RESPONSE, { status: trouble, headers: {}, data: '' });
    }

    const { statusCode: status, headers, body, rawPayload } = await app.inject(request);
    if (trouble === 'lostReply') throw failure(AxiosError.ETIMEDOUT);
    const data = config.responseType === 'arraybuffer' ? rawPayload : body;
    const response = { status, headers, data, config };
    if (!config.validateStatus(status)) throw failure(AxiosError.ERR_BAD_RESPONSE, response);
    return response;
  }

  function link() {
    const connection = {
      fault: null,
      api: { baseUrl: 'memory://smalt', adapter: (config) => deliver(config, connection.fault) }
    };
    return connection;
  }

  return { app, database, mails, link, close: () => app.close() };
}
