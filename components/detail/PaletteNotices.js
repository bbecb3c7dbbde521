import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import useDraft from '../../hooks/useDraft.js';
import { hasEdits } from '../../libs/palette/draft.js';
import { isConflictCopy } from '../../libs/records/index.js';
import Notice from '../Notice.js';
import SyncBanner from '../SyncBanner.js';
import SyncRetry from '../SyncRetry.js';

/** The sync state, conflict origin and unsaved edits of a saved palette, where they apply. */
export default function PaletteNotices({ palette }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedEdits = useDraft(
    ({ draft }) => draft?.paletteId === palette.id && hasEdits(draft)
  );
  const openEditor = () => navigation.navigate(ROUTES.editor, undefined, { pop: true });

  return (
    <>
      <SyncBanner hideRefused />
      <SyncRetry record={palette} />
      {isConflictCopy(palette) && <Notice message={t('detail.conflictCopy')} />}
      {hasUnsavedEdits && (
        <Notice
          message={t('detail.unsavedEdits.message')}
          action={{ label: t('detail.unsavedEdits.action'), onPress: openEditor }}
        />
      )}
    </>
  );
}
