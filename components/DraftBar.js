import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SLOTS } from '../constants/limits.js';
import { ROUTES } from '../constants/routes.js';
import { services } from '../hooks/services.js';
import useAccount from '../hooks/useAccount.js';
import useDraft, { closeDraft, switchDraftAccount } from '../hooks/useDraft.js';
import { themed } from '../hooks/useTheme.js';
import { hexesOf } from '../libs/palette/index.js';
import AppText from './AppText.js';
import ColorStrip from './ColorStrip.js';
import ConfirmDialog from './ConfirmDialog.js';
import IconButton from './IconButton.js';
import Tappable from './Tappable.js';

/** The way back to an unsaved draft, from any tab. */
export default function DraftBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const slots = useDraft(({ draft }) => draft?.slots);
  const [isAsking, setAsking] = useState(false);
  const userId = useAccount().user?.id;

  // The bar is mounted for as long as the app runs, so it observes every sign-in.
  useEffect(() => {
    if (userId) switchDraftAccount(userId).catch(services().crashReports.report);
  }, [userId]);

  if (!slots) return null;

  return (
    <View style={styles.bar}>
      <Tappable
        label={t('editor.resume')}
        onPress={() => navigation.navigate(ROUTES.editor)}
        style={styles.resume}
      >
        <ColorStrip
          rounded
          hexes={hexesOf(slots.slice(0, MAX_SLOTS))}
          height={28}
          style={styles.strip}
        />
        <AppText variant="label" tone="accent" numberOfLines={2} style={styles.words}>
          {t('editor.resume')}
        </AppText>
      </Tappable>
      <IconButton
        icon="close"
        tone="muted"
        label={t('editor.discard.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          closeDraft();
        }}
      />
    </View>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.accentSoft
  },
  resume: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg
  },
  strip: { width: 72 },
  words: { flex: 1 }
}));
