const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export const sizeText = (t, bytes) =>
  bytes < 1000 * KILOBYTE
    ? t('exports.list.kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
    : t('exports.list.megabytes', { size: Math.round((bytes / MEGABYTE) * 10) / 10 });
