import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export const assets = {
  /** A file that ships with the app. Nothing is downloaded: expo-asset copies it out of the package. */
  async readBytes(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return new File(localUri).bytes();
  }
};
