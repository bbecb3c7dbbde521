import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { themed } from '../hooks/useTheme.js';
import useWrite from '../hooks/useWrite.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconButton from './IconButton.js';

/** Offers to undo a Remap or a Fix. Its props are the result of `useSlotUndo`. */
export default function UndoBar({ undoChange, dismissChanges }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const write = useWrite();
  useAnnouncement(t('detail.undo.message'));
  return (
    <View style={styles.bar}>
      <AppText variant="label" style={styles.message}>
        {t('detail.undo.message')}
      </AppText>
      <Button
        compact
        variant="plain"
        icon="arrow-undo-outline"
        label={t('detail.undo.action')}
        onPress={() => write(undoChange)}
      />
      <IconButton
        icon="close"
        tone="muted"
        label={t('detail.undo.dismiss')}
        onPress={dismissChanges}
      />
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginVertical: -space.xs
  },
  message: { flex: 1 }
}));
