import { readFile } from 'node:fs/promises';

/** Clicks `control` and returns the shared file. The browser stand-in shares by downloading. */
export async function shareFile(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Clicks `control` and answers the file picker. `content` is a string or bytes. */
export async function pickFile(page, control, { name, content }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content)
  });
}
