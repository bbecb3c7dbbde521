import { Asset } from 'expo-asset';
import library from '../../assets/library/library.smaltdb';

// A browser has no file system, so the asset comes from the server that sent the page.
export const libraryAsset = {
  readText: async () => (await fetch(Asset.fromModule(library).uri)).text()
};
