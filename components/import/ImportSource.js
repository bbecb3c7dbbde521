import { useTranslation } from 'react-i18next';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import Field from '../Field.js';
import ButtonPair from '../handoff/ButtonPair.js';
import IconButton from '../IconButton.js';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';

/** The text or file that colors are read from. `source` comes from useImport. */
export default function ImportSource({ source }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clear = {
    icon: 'close-circle',
    tone: 'muted',
    label: t('handoff.import.clear'),
    onPress: source.clear
  };
  return (
    <>
      {source.file ? (
        <Panel flush>
          <ListRow
            icon="document-outline"
            title={source.file.name}
            trailing={<IconButton {...clear} />}
            style={styles.file}
          />
        </Panel>
      ) : (
        <Field
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          label={t('handoff.import.field')}
          placeholder={t('handoff.import.placeholder')}
          value={source.text}
          onChangeText={source.type}
          trailing={!!source.text && <IconButton {...clear} style={styles.corner} />}
          inputStyle={styles.input}
        />
      )}
      <ButtonPair>
        <Button
          compact
          variant="secondary"
          icon="clipboard-outline"
          label={t('handoff.import.paste')}
          onPress={source.paste}
        />
        <Button
          compact
          variant="secondary"
          icon="folder-open-outline"
          label={t('handoff.import.chooseFile')}
          onPress={source.chooseFile}
        />
      </ButtonPair>
    </>
  );
}

const useStyles = themed(({ size, space }) => ({
  file: { paddingVertical: space.xs, paddingRight: space.xs },
  corner: { alignSelf: 'flex-start', marginLeft: -space.md },
  input: { maxHeight: size.touch * 3 }
}));
