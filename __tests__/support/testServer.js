import { randomUUID } from 'node:crypto';
import { createMemoryServer } from '../../dev/memoryServer.js';

export const PASSWORD = 'ultramarine 1828';
export const NOON = Date.parse('2026-03-01T12:00:00Z');
export const MINUTE = 60 * 1000;
export const DAY = 24 * 60 * MINUTE;

export const iso = (time) => new Date(time).toISOString();
export const codeIn = (mail) => /\d{8}/.exec(mail.text)[0];

/** A palette as the API documents it, with none of the app's own bookkeeping. */
export const plainPalette = (fields) => ({
  id: randomUUID(),
  title: 'Harbor',
  slots: [
    { hex: '#23409A', name: 'Smalt', locked: true, samplePoint: { x: 0.25, y: 0.5 } },
    { hex: '#F3E6CB', name: null, locked: false, samplePoint: null }
  ],
  sourceType: 'photo',
  sourceRef: null,
  createdAt: iso(NOON - DAY),
  updatedAt: iso(NOON - MINUTE),
  deleted: false,
  ...fields
});

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map((server) => server.close())));

/** The in-memory server with a clock that stands at noon until a test moves it. */
export function testServer(options) {
  const clock = { now: NOON };
  const server = createMemoryServer({ now: () => clock.now, ...options });
  opened.push(server);

  const caller = (token) => async (method, url, body, headers) => {
    const authorization = token && { authorization: `Bearer ${token}` };
    const reply = await server.app.inject({
      method,
      url,
      body,
      headers: { ...authorization, ...headers }
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload
    };
  };

  const enter =
    (url) =>
    async (email = 'ada@studio.test') => {
      const { body } = await caller()('POST', url, { email, password: PASSWORD });
      return { ...body, call: caller(body.token) };
    };

  return {
    ...server,
    clock,
    caller,
    call: caller(),
    register: enter('/auth/register'),
    signIn: enter('/auth/login')
  };
}
