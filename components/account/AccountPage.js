import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import { flash } from '../../hooks/useFlash.js';
import usePalettes from '../../hooks/usePalettes.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import EmptyState from '../EmptyState.js';
import Panel from '../Panel.js';
import Screen from '../Screen.js';

const ACCOUNT_ROUTES = [ROUTES.signIn, ROUTES.createAccount, ROUTES.resetPassword];

// Crowns the form until the user has a palette of their own.
const SMALT_AND_OCHRE = ['#4F6FC9', '#A9BCEB', '#F3E6CB', '#E3A93C', '#B9532F'];

/** Returns to where the user came from, once they are in and have answered the upload offer. */
function useLeaveWhenSignedIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, offersUpload } = useAccount();
  useFocusEffect(
    useCallback(() => {
      // A sheet may reopen on the screen behind, and iOS shows one modal at a time.
      if (!user || offersUpload) return;
      const { routes } = navigation.getState();
      navigation.pop(routes.filter(({ name }) => ACCOUNT_ROUTES.includes(name)).length);
      flash(t('account.signedIn'));
    }, [navigation, offersUpload, t, user])
  );
}

/** The frame of the account forms. `footer` holds the ways out to another form. */
export default function AccountPage({ heading, message, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { available } = useAccount();
  const [latest] = usePalettes();
  useLeaveWhenSignedIn();

  if (!available) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen contentStyle={styles.page}>
      <Panel flush>
        <ColorStrip hexes={latest?.slots.map((slot) => slot.hex) ?? SMALT_AND_OCHRE} height={56} />
        <View style={styles.form}>
          <View style={styles.words}>
            <AppText role="heading" variant="title">
              {heading}
            </AppText>
            <AppText tone="muted">{message}</AppText>
          </View>
          {children}
        </View>
      </Panel>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({
  page: { maxWidth: 480, gap: space.sm },
  form: { gap: space.lg, padding: space.lg },
  words: { gap: space.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' }
}));
