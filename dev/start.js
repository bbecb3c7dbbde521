// npm run dev: the API with its mail catcher, and Expo on the dev entry point.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { spawnExpo } from '../scripts/expo.js';

// Expo exits if `--web` cannot open a browser. It serves the web build without the flag too.
const hasDesktop =
  process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const expoArguments = [...(hasDesktop ? ['--web'] : []), ...process.argv.slice(2)];

// Headless mode prints no QR code, so it is turned off in a terminal.
const expoEnvironment = process.stdout.isTTY ? { EXPO_UNSTABLE_HEADLESS: '0' } : {};

const children = [
  spawn(process.execPath, [join(import.meta.dirname, 'server.js')], {
    stdio: ['ignore', 'inherit', 'inherit']
  }),
  spawnExpo(['start', import.meta.dirname, ...expoArguments], expoEnvironment)
];

const stopAll = () => children.forEach((child) => child.kill());

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
