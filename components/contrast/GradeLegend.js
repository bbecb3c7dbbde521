import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import GradeMark from './GradeMark.js';

/** What each mark in the grid means, and how many pairs earned it. */
export default function GradeLegend({ counts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Panel>
      {Object.entries(counts).map(([grade, count]) => (
        <View key={grade} accessible style={styles.row}>
          <GradeMark grade={grade} ink={colors.text} ground={colors.panel} />
          <View style={styles.words}>
            <AppText variant="label">{t(`contrast.grades.${grade}.summary`)}</AppText>
            <AppText variant="caption" tone="muted">
              {t(`contrast.grades.${grade}.range`)}
            </AppText>
          </View>
          <AppText variant="label" tabular>
            {t('contrast.allPairs.count', { count })}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 }
}));
