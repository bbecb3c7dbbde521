import { useTranslation } from 'react-i18next';
import { MAX_COLORS, MAX_MEGABYTES } from '../libs/swatches/index.js';

/** Words for why colors could not be read. An error that is not ours came from the file system. */
export default function useRefusalText(error) {
  const { t } = useTranslation();
  if (!error) return null;
  return t([`handoff.refusals.${error.code}`, 'handoff.refusals.unreadable'], {
    ...error.details,
    context: error.details?.kind,
    megabytes: MAX_MEGABYTES,
    maxColors: MAX_COLORS
  });
}
