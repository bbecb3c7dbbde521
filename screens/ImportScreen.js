import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Button from '../components/Button.js';
import ColorStrip from '../components/ColorStrip.js';
import FoundColorRow from '../components/import/FoundColorRow.js';
import ImportOutcome from '../components/import/ImportOutcome.js';
import ImportSource from '../components/import/ImportSource.js';
import Screen from '../components/Screen.js';
import useImport from '../hooks/useImport.js';
import useImportChoice from '../hooks/useImportChoice.js';
import useStartEditing from '../hooks/useStartEditing.js';
import { themed } from '../hooks/useTheme.js';
import { hexesOf } from '../libs/palette/index.js';

const NO_COLORS = [];

export default function ImportScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const startEditing = useStartEditing();
  const source = useImport();
  const colors = source.found?.colors ?? NO_COLORS;
  const choice = useImportChoice(colors);
  const { chosen, slots } = choice;

  const title = source.found?.title ?? source.file?.title;
  const footer = colors.length > 0 && (
    <>
      {slots.length > 0 && <ColorStrip rounded hexes={hexesOf(slots)} height={28} />}
      <Button
        label={
          slots.length > 0
            ? t('handoff.import.use', { count: slots.length })
            : t('handoff.import.choose')
        }
        disabled={slots.length === 0}
        onPress={() => startEditing({ title, slots })}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <FlatList
        data={colors}
        extraData={chosen}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
        ListHeaderComponent={
          <View style={styles.head}>
            <ImportSource source={source} />
            <ImportOutcome source={source} choice={choice} />
          </View>
        }
        renderItem={({ item, index }) => (
          <FoundColorRow
            color={item}
            isChosen={chosen.includes(index)}
            isFirst={index === 0}
            isLast={index === colors.length - 1}
            onPress={() => choice.toggle(index)}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = themed(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center', padding: space.lg },
  head: { gap: space.md, marginBottom: space.md }
}));
