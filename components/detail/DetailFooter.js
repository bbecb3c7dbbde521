import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useStartFromColor from '../../hooks/useStartFromColor.js';
import useSubjectActions from '../../hooks/useSubjectActions.js';
import { themed } from '../../hooks/useTheme.js';
import useWrite from '../../hooks/useWrite.js';
import Button from '../Button.js';
import SaveEntryButton from './SaveEntryButton.js';

/** The two main actions for a saved palette, a library entry or a palette from a link. */
export default function DetailFooter({ subject, onExport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const write = useWrite();
  const startFromColor = useStartFromColor();
  const { openEditor, saveAsOwn } = useSubjectActions(subject);
  const { palette, entry } = subject;

  const action = (key, run, props) => (
    <Button label={t(key)} onPress={() => run()} style={styles.button} {...props} />
  );

  return (
    <View style={styles.row}>
      {palette &&
        action('detail.export', onExport, { variant: 'secondary', icon: 'share-outline' })}
      {palette && action('detail.edit', openEditor, { icon: 'options-outline' })}

      {entry && <SaveEntryButton entry={entry} style={styles.button} />}
      {entry?.kind === 'palette' && action('detail.editCopy', openEditor)}
      {entry?.kind === 'color' &&
        action('detail.startFromColor', () =>
          startFromColor({ hex: entry.hexes[0], name: entry.name, entryId: entry.id })
        )}

      {!palette && !entry && action('detail.editCopy', openEditor, { variant: 'secondary' })}
      {!palette && !entry && action('common.save', () => write(saveAsOwn))}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: 100 }
}));
