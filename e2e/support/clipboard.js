export const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export const writeClipboard = (page, text) =>
  page.evaluate((value) => navigator.clipboard.writeText(value), text);
