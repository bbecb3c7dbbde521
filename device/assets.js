import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

// In a release build `downloadAsync` makes no request: it copies the asset out of the app package.
async function openAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri);
}

/** Reads files that are bundled with the app. `assetModule` is the value of the file's import. */
export const assets = {
  readBytes: async (assetModule) => (await openAsset(assetModule)).bytes(),
  readText: async (assetModule) => (await openAsset(assetModule)).text()
};
