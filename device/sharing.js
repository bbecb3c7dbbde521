import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeFile } from './files.js';

export const sharing = {
  /**
   * Opens the share sheet on a file of text or bytes. The file is left for the system to clear,
   * because on Android the receiving app may read it after the sheet has closed.
   */
  async share({ fileName, mimeType, data }) {
    const uri = writeFile(Paths.cache, `shared/${fileName}`, data);
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  /** Opens the share sheet on a message, such as a link. */
  async shareText(message) {
    await Share.share({ message });
  }
};
