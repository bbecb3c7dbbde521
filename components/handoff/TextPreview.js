import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';

const HEX = /#[0-9a-f]{6}\b/i;

/** A file's text as an editor shows it, with each line's color in the margin. */
export default function TextPreview({ text, wraps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMargin = HEX.test(text);
  const lines = text
    .trimEnd()
    .split('\n')
    .map((line, index) => {
      const hex = HEX.exec(line)?.[0];
      return (
        <View key={index} style={styles.line}>
          {hasMargin && (
            <View style={[styles.margin, hex && [styles.chip, { backgroundColor: hex }]]} />
          )}
          <AppText variant="caption" style={styles.code}>
            {line || ' '}
          </AppText>
        </View>
      );
    });

  return (
    <View role="group" aria-label={t('handoff.sheet.preview')} style={styles.frame}>
      {wraps ? (
        <View style={styles.page}>{lines}</View>
      ) : (
        <ScrollView horizontal tabIndex={0}>
          <View style={styles.page}>{lines}</View>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  frame: { backgroundColor: colors.ground, borderRadius: radius.control },
  page: { padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  margin: { width: space.md, height: space.md },
  chip: { borderWidth: 1, borderColor: colors.swatchEdge, borderRadius: space.xxs },
  code: {
    flexShrink: 1,
    minWidth: 0,
    fontSize: 12,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' })
  }
}));
