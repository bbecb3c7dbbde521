// A browser has no share sheet, so whatever is shared is downloaded.
const KEEP_FOR_MS = 60_000;

async function share({ fileName, mimeType, data }) {
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR_MS);
}

export const sharing = {
  share,
  shareText: (data) => share({ fileName: 'message.txt', mimeType: 'text/plain', data })
};
