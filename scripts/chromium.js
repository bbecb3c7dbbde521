import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or on the PATH. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name))).find(
      existsSync
    );
  if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
}
