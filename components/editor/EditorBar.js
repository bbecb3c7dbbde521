import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shuffleDraft } from '../../hooks/slotActions.js';
import useDraft, { redoEdit, undoEdit } from '../../hooks/useDraft.js';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';

export default function EditorBar({ onSave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canUndo = useDraft(({ past }) => past.length > 0);
  const canRedo = useDraft(({ future }) => future.length > 0);
  const canShuffle = useDraft(({ draft }) => draft?.slots.some(({ locked }) => !locked));
  return (
    <View style={styles.bar}>
      <View style={styles.history}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('editor.undo')}
          disabled={!canUndo}
          onPress={undoEdit}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          disabled={!canRedo}
          onPress={redoEdit}
        />
      </View>
      <Button
        variant="secondary"
        icon="shuffle"
        label={t('editor.shuffle')}
        disabled={!canShuffle}
        onPress={shuffleDraft}
        style={styles.button}
      />
      <Button label={t('common.save')} onPress={onSave} style={styles.button} />
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  history: { flexDirection: 'row', marginLeft: -space.sm },
  button: { flexGrow: 1 }
}));
