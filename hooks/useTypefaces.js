import { useEffect } from 'react';
import { create } from 'zustand';
import { openTypeface } from '../libs/lettering/index.js';
import { TYPEFACE_FILES } from '../scenes/typefaces.js';
import { services } from './services.js';

const useStore = create(() => ({ status: 'unopened', faces: null, retry: openAll }));

async function openAll() {
  if (['loading', 'ready'].includes(useStore.getState().status)) return;
  useStore.setState({ status: 'loading' });
  try {
    const faces = await Promise.all(
      Object.entries(TYPEFACE_FILES).map(async ([name, file]) => [
        name,
        openTypeface(await services().assets.readBytes(file))
      ])
    );
    useStore.setState({ status: 'ready', faces: Object.fromEntries(faces) });
  } catch (error) {
    useStore.setState({ status: 'failed' });
    services().crashReports.report(error);
  }
}

/** The scenes' typefaces, opened on first use: `{ status, faces, retry }`. */
export default function useTypefaces() {
  useEffect(() => {
    openAll();
  }, []);
  return useStore((state) => state);
}
