import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

export default function ExpiryNotice({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { expiredEmail, dismissExpiry } = useAccount();
  return (
    <Notice title={t('sync.expired.title')} message={t('sync.expired.message')} style={style}>
      <View style={styles.actions}>
        <Button
          variant="plain"
          compact
          label={t('sync.expired.signIn')}
          onPress={() => navigation.navigate(ROUTES.signIn, { email: expiredEmail })}
        />
        <Button variant="plain" compact label={t('sync.expired.dismiss')} onPress={dismissExpiry} />
      </View>
    </Notice>
  );
}

const useStyles = themed(({ space }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.md,
    marginBottom: -space.md
  }
}));
