import { authCalls } from './auth.js';
import { createClient } from './client.js';
import { syncCalls } from './sync.js';

let appClient = null;

/** Opens the app's connection to the server, and returns the calls that accounts and sync make. */
export function connect(options) {
  appClient = createClient(options);
  return { ...authCalls(appClient), ...syncCalls(appClient) };
}

/** Sends a request as whoever is signed in. */
export const send = (request) => appClient(request);
