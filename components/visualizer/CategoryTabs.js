import { useTranslation } from 'react-i18next';
import useSceneChoice from '../../hooks/useSceneChoice.js';
import { themed } from '../../hooks/useTheme.js';
import { CATEGORIES } from '../../scenes/index.js';
import UnderlineTabs from '../UnderlineTabs.js';

export default function CategoryTabs() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { category, selectCategory } = useSceneChoice();
  return (
    <UnderlineTabs
      label={t('visualizer.categoriesLabel')}
      options={CATEGORIES.map((value) => ({ value, label: t(`visualizer.categories.${value}`) }))}
      value={category}
      onChange={selectCategory}
      style={styles.tabs}
    />
  );
}

const useStyles = themed(({ colors }) => ({ tabs: { backgroundColor: colors.panel } }));
