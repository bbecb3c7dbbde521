import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import library from '../assets/library/library.smaltdb';

// The library is JSON under an extension of its own, so that Metro ships it beside the bundle.
export const libraryAsset = {
  async readText() {
    const { localUri } = await Asset.fromModule(library).downloadAsync();
    return new File(localUri).text();
  }
};
