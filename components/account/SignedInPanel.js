import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import useAccountTask from '../../hooks/useAccountTask.js';
import useGuestWork from '../../hooks/useGuestWork.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';
import SignOutDialog from './SignOutDialog.js';
import SyncNowRow from './SyncNowRow.js';

export default function SignedInPanel({ email }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const guestWork = useGuestWork();
  const upload = useAccountTask(useAccount().uploadGuestRecords);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <Panel flush title={t('account.title')}>
      <AppText tone="muted" style={styles.email}>
        {email}
      </AppText>
      <SyncNowRow />
      {guestWork && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('account.panel.upload')}
          detail={guestWork}
          trailing={null}
          onPress={upload.run}
        />
      )}
      <ListRow
        icon="images-outline"
        title={t('account.panel.keptExports')}
        onPress={() => navigation.navigate(ROUTES.keptExports)}
      />
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        trailing={null}
        onPress={() => setDialog('signOut')}
        style={styles.parted}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('account.remove.action')}
        trailing={null}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Panel>
  );
}

const useStyles = themed(({ colors, space }) => ({
  email: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  parted: { borderTopWidth: 1, borderTopColor: colors.line }
}));
