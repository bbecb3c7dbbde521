import { useEffect } from 'react';
import { create } from 'zustand';
// JSON under an extension of its own, so that Metro ships it as an asset and not in the bundle.
import libraryAsset from '../assets/library/library.smaltdb';
import { openLibrary } from '../libs/search/index.js';
import { services } from './services.js';

const useStore = create(() => ({ status: 'loading', library: null, retry }));
let opening = null;

async function open() {
  try {
    const text = await services().assets.readText(libraryAsset);
    useStore.setState({ status: 'ready', library: openLibrary(JSON.parse(text)) });
  } catch (error) {
    useStore.setState({ status: 'failed' });
    services().crashReports.report(error);
  }
}

/** Opens the library, once. It never rejects: a failure shows as the status. */
export const warmLibrary = () => (opening ??= open());

function retry() {
  if (useStore.getState().status === 'failed') {
    useStore.setState({ status: 'loading' });
    opening = null;
  }
  return warmLibrary();
}

/** `{ status, library, retry }`, where the status is loading, ready or failed. */
export default function useLibrary() {
  useEffect(() => {
    warmLibrary();
  }, []);
  return useStore((state) => state);
}
