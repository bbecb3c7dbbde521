// An ArtworkImport is one storage row plus one file. Its `svgText` is the file's content, because
// Android's AsyncStorage cannot read back a row of about 2 MB.
const KEY_PREFIX = 'smalt:1:artwork:';

const getFilePath = (id) => `artwork/${id}.svg`;

function parseRecord(json) {
  try {
    const record = JSON.parse(json);
    return record.id && record.mapping && Array.isArray(record.sourceColors) ? record : null;
  } catch {
    return null;
  }
}

/** Every stored ArtworkImport, newest first. A corrupt row is skipped. */
export async function listImports({ storage }) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const rows = await storage.multiGet(keys);
  return rows
    .map(([, json]) => parseRecord(json))
    .filter(Boolean)
    .sort((first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt));
}

export const updateImport = ({ storage }, record) =>
  storage.setItem(KEY_PREFIX + record.id, JSON.stringify(record));

/** Stores `bytes` and `record`, or neither. Resolves to the record with its `localUri`. */
export async function createImport({ storage, files }, record, bytes) {
  const filePath = getFilePath(record.id);
  try {
    const storedRecord = { ...record, localUri: await files.write(filePath, bytes) };
    await updateImport({ storage }, storedRecord);
    return storedRecord;
  } catch (error) {
    await files.remove(filePath);
    throw error;
  }
}

export const readImportBytes = ({ files }, id) => files.read(getFilePath(id));

/** Deletes the file before the row, so that a failure never leaves an unlisted file. */
export async function deleteImport({ storage, files }, id) {
  await files.remove(getFilePath(id));
  await storage.removeItem(KEY_PREFIX + id);
}
