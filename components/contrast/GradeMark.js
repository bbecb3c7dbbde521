import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** A grade by word and shape: filled for body text, outlined for large text, a cross for neither. */
export default function GradeMark({ grade, ink, ground }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (grade === 'fail') {
    return (
      <View style={styles.mark}>
        <Icon name="close" size={14} color={ink} />
      </View>
    );
  }
  const isFilled = grade !== 'large';
  return (
    <View
      style={[styles.mark, styles.edge, { borderColor: ink }, isFilled && { backgroundColor: ink }]}
    >
      <AppText variant="tiny" color={isFilled ? ground : ink}>
        {t(`contrast.grades.${grade}.mark`)}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  mark: { minWidth: 38, minHeight: 18, alignItems: 'center', justifyContent: 'center' },
  edge: { paddingHorizontal: space.xxs, borderWidth: 1, borderRadius: space.xs }
}));
