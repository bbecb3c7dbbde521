import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo needs no account, network or desktop debugger to serve or export the app.
const SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const spawnExpo = (args, env = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    stdio: 'inherit',
    env: { ...SETTINGS, ...process.env, ...env }
  });
