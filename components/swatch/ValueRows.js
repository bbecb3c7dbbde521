import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useCopy from '../../hooks/useCopy.js';
import { themed } from '../../hooks/useTheme.js';
import { NOTATIONS, spellColor } from '../../libs/notation/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Panel from '../Panel.js';
import Tappable from '../Tappable.js';

export default function ValueRows({ hex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Panel flush title={t('handoff.swatch.values')}>
      {NOTATIONS.map((id) => {
        const notation = t(`handoff.swatch.notations.${id}`);
        const value = spellColor(hex, id);
        return (
          <Tappable
            key={id}
            label={t('handoff.swatch.copyValue', { notation, value })}
            onPress={() => copy(value)}
            style={styles.row}
          >
            <View style={styles.words}>
              <AppText variant="label" tone="muted" style={styles.notation}>
                {notation}
              </AppText>
              <AppText style={styles.value}>{value}</AppText>
            </View>
            <Icon name="copy-outline" size={17} tone="muted" />
          </Tappable>
        );
      })}
      <AppText variant="caption" tone="muted" style={styles.note}>
        {t('handoff.swatch.valuesNote')}
      </AppText>
    </Panel>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.sunken
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm
  },
  notation: { minWidth: 48 },
  // The same basis in every row, so that on a narrow phone all the values drop a line together.
  value: { flexBasis: 228, flexGrow: 1, flexShrink: 1 },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md }
}));
