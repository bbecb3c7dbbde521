// npm run dev: the API with its mail catcher, and Expo on the dev entry point.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { spawnExpo } from '../scripts/expo.js';

const children = [
  spawn(process.execPath, [join(import.meta.dirname, 'server.js')], {
    stdio: ['ignore', 'inherit', 'inherit']
  }),
  spawnExpo(['start', import.meta.dirname, '--web', ...process.argv.slice(2)])
];

const stopAll = () => children.forEach((child) => child.kill());

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
