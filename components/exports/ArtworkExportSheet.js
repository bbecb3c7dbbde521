import { useNavigation } from '@react-navigation/native';
import { strToU8 } from 'fflate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import useExportTask, { makeFile } from '../../hooks/useExportTask.js';
import { flash } from '../../hooks/useFlash.js';
import useProGate from '../../hooks/useProGate.js';
import { themed } from '../../hooks/useTheme.js';
import { keepExport } from '../../network/keptExports.js';
import ListRow from '../ListRow.js';
import Sheet from '../Sheet.js';
import ArtworkFormat from './ArtworkFormat.js';
import FailureNotice from './FailureNotice.js';

function OpenSheet({ onClose, title, formats }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, available } = useAccount();
  const task = useExportTask();
  // Pro can expire while the sheet is open.
  const { guard } = useProGate(PRO_FEATURES.artworkExport);
  const [keptIds, setKeptIds] = useState([]);

  const shareFormat = (format) => task.shareFile(format.id, () => makeFile(title, format));

  const keepFormat = (format) =>
    task.run('keep', format.id, async () => {
      const { data, ...file } = await makeFile(title, format);
      await keepExport({ ...file, bytes: typeof data === 'string' ? strToU8(data) : data });
      setKeptIds((ids) => [...ids, format.id]);
      flash(t('exports.keptNamed', { name: format.label }));
    });

  function openAccount() {
    // There the user may delete what was kept, or make room for what was refused.
    setKeptIds([]);
    task.clearFailure();
    navigation.navigate(user ? ROUTES.keptExports : ROUTES.signIn);
  }

  return (
    <Sheet
      visible
      isSharing={task.isSharing}
      title={t('exports.title')}
      onClose={onClose}
      footer={task.failure && <FailureNotice failure={task.failure} />}
    >
      {formats.map((format) => (
        <ArtworkFormat
          key={format.id}
          format={format}
          task={task}
          isKept={keptIds.includes(format.id)}
          onShare={() => guard(() => shareFormat(format))}
          onKeep={user && (() => guard(() => keepFormat(format)))}
        />
      ))}
      {available && (
        <ListRow
          icon="cloud-outline"
          title={t(user ? 'exports.seeKept' : 'exports.signInToKeep')}
          detail={t(user ? 'exports.keepNote' : 'exports.signInToKeepNote')}
          onPress={openAccount}
          style={styles.account}
        />
      )}
    </Sheet>
  );
}

/**
 * Shares an artwork, or keeps it in the user's account. Each of `formats` is `{ id, label, detail,
 * extension, mimeType, make }`, where `make` resolves to text or bytes. `title` names the file.
 */
export default function ArtworkExportSheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

const useStyles = themed(({ space }) => ({
  account: { paddingHorizontal: space.md, paddingVertical: 0 }
}));
