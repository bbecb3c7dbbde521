import { useEffect, useRef, useState } from 'react';
import { v4 as createId } from 'uuid';
import { CodedError } from '../libs/errors.js';
import {
  autoMap,
  checkArtworkSize,
  createImport,
  readArtworkInSteps,
  readImportBytes
} from '../libs/svg/index.js';
import { services } from './services.js';

const TIME_SLICE_MS = 25;
const IDLE = { loading: null, failure: null };

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

const rethrowAs = (code) => (cause) => {
  throw new CodedError(code, `Artwork I/O failed with code ${code}: ${cause?.message}`);
};

/** Parses `bytes` in time slices. Resolves to the artwork, or to null once `signal` is aborted. */
async function parseArtwork(bytes, signal, onProgress) {
  const steps = readArtworkInSteps(bytes);
  let deadline = 0;
  while (!signal.aborted) {
    const { done, value } = steps.next();
    if (done) return value;
    if (performance.now() >= deadline) {
      onProgress(value);
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
  return null;
}

/**
 * Imports or reopens one SVG file at a time and calls `onLoad({ record, artwork })`. A record that
 * could not be stored has a null `localUri`. `loading` is `{ fileName, progress }` and `failure` is
 * `{ fileName, error }`.
 */
export default function useArtworkLoader({ slotColors }, onLoad) {
  const [state, setState] = useState(IDLE);
  const activeController = useRef(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function stopLoading(failure = null) {
    activeController.current?.abort();
    activeController.current = null;
    setState({ loading: null, failure });
  }

  /** `selectSource` resolves to `{ fileName, readBytes, getRecord }`, or to null for no file. */
  async function loadArtwork(selectSource) {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    let source;
    try {
      source = await selectSource();
      if (!source) return stopLoading();
      const showProgress = (progress) =>
        setState({ loading: { fileName: source.fileName, progress }, failure: null });
      showProgress(0);
      const bytes = await source.readBytes();
      const artwork = await parseArtwork(bytes, signal, showProgress);
      const record = artwork && (await source.getRecord(artwork, bytes));
      if (signal.aborted) return;
      stopLoading();
      onLoad({ record, artwork });
    } catch (error) {
      if (!signal.aborted) stopLoading({ fileName: source?.fileName, error });
    }
  }

  function storeImport(fileName, { sourceColors }, bytes) {
    const record = {
      id: createId(),
      fileName,
      sourceColors,
      mapping: autoMap(sourceColors, slotColors),
      localUri: null,
      mappingsByPalette: {},
      byteCount: bytes.byteLength,
      importedAt: new Date().toISOString()
    };
    return createImport(services(), record, bytes).catch(() => record);
  }

  async function pickSource() {
    const file = await services()
      .files.pick({ types: ['image/svg+xml'] })
      .catch(rethrowAs('pickerFailed'));
    if (!file) return null;
    return {
      fileName: file.name,
      readBytes() {
        checkArtworkSize(file.size);
        return file.readBytes();
      },
      getRecord: (artwork, bytes) => storeImport(file.name, artwork, bytes)
    };
  }

  const getStoredSource = (record) => ({
    fileName: record.fileName,
    readBytes: () => readImportBytes(services(), record.id).catch(rethrowAs('missingCopy')),
    getRecord: ({ sourceColors }) => ({ ...record, sourceColors })
  });

  return {
    ...state,
    importFile: () => loadArtwork(pickSource),
    reopenImport: (record) => loadArtwork(() => getStoredSource(record)),
    cancelLoading: () => stopLoading()
  };
}
