import { Asset } from 'expo-asset';

// A browser has no file system, so assets are fetched from the server that sent the page.
async function fetchAsset(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} failed with status ${response.status}`);
  return response;
}

export const assets = {
  readBytes: async (assetModule) =>
    new Uint8Array(await (await fetchAsset(assetModule)).arrayBuffer()),
  readText: async (assetModule) => (await fetchAsset(assetModule)).text()
};
