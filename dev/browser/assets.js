import { Asset } from 'expo-asset';

// A browser has no file system, so an asset comes from the server that sent the page.
export const assets = {
  async readBytes(module) {
    const response = await fetch(Asset.fromModule(module).uri);
    return new Uint8Array(await response.arrayBuffer());
  }
};
