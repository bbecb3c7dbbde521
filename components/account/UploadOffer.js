import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAccount from '../../hooks/useAccount.js';
import useAccountTask from '../../hooks/useAccountTask.js';
import useGuestWork from '../../hooks/useGuestWork.js';
import usePalettes from '../../hooks/usePalettes.js';
import { themed } from '../../hooks/useTheme.js';
import ColorStrip from '../ColorStrip.js';
import ConfirmDialog from '../ConfirmDialog.js';

const PREVIEWS = 3;

function OfferDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uploadGuestRecords, declineUpload } = useAccount();
  const upload = useAccountTask(uploadGuestRecords);
  const what = useGuestWork();
  const previews = usePalettes()
    .filter((palette) => !palette.ownerId)
    .slice(0, PREVIEWS);

  return (
    <ConfirmDialog
      visible
      title={t('account.upload.title')}
      message={what && t('account.upload.message', { what })}
      confirmLabel={t('account.upload.accept')}
      cancelLabel={t('account.upload.decline')}
      busy={upload.isBusy}
      onConfirm={upload.run}
      onClose={declineUpload}
    >
      {previews.length > 0 && (
        <View style={styles.previews}>
          {previews.map(({ id, slots }) => (
            <ColorStrip
              key={id}
              rounded
              hexes={slots.map((slot) => slot.hex)}
              style={styles.preview}
            />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

/** After a first sign-in, asks whether what was saved as a guest should join the account. */
export default function UploadOffer() {
  return useAccount().offersUpload ? <OfferDialog /> : null;
}

const useStyles = themed(({ space }) => ({
  previews: { flexDirection: 'row', gap: space.sm },
  preview: { flex: 1 }
}));
