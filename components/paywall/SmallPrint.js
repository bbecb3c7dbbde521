import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useRestore from '../../hooks/useRestore.js';
import useStoreLinks from '../../hooks/useStoreLinks.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

export default function SmallPrint() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { restore, isRestoring } = useRestore();
  const { legalLinks } = useStoreLinks();
  return (
    <View>
      <Button
        compact
        variant="plain"
        label={t('pro.restore.action')}
        busy={isRestoring}
        onPress={restore}
      />
      <AppText variant="caption" tone="muted" centered>
        {t('pro.smallPrint')}
      </AppText>
      <View style={styles.links}>
        {legalLinks.map((link) => (
          <Button key={link.label} compact variant="plain" role="link" {...link} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
}));
