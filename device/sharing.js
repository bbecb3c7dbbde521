import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeFile } from './files.js';

const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Each subdirectory of `sharedDirectory` is named by the timestamp of its share. */
function deleteExpiredShares(sharedDirectory, now) {
  if (!sharedDirectory.exists) return;
  for (const subdirectory of sharedDirectory.list()) {
    if (now - Number(subdirectory.name) > RETENTION_MS) subdirectory.delete();
  }
}

// On iOS both calls present from the topmost view controller, so an open Modal must stay mounted.
export const sharing = {
  /**
   * Opens the share sheet for `data`, a string or bytes. On Android the receiving app may read the
   * file after the sheet closes, so it is neither deleted then nor overwritten by the next share.
   */
  async share({ fileName, mimeType, data }) {
    const sharedDirectory = new Directory(Paths.cache, 'shared');
    const now = Date.now();
    deleteExpiredShares(sharedDirectory, now);
    const uri = writeFile(sharedDirectory, `${now}/${fileName}`, data);
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  /** Opens the share sheet for a text `message`, such as a link. */
  async shareText(message) {
    await Share.share({ message });
  }
};
