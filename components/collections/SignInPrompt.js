import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

export default function SignInPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { available } = useAccount();
  const way = (route, variant) => (
    <Button
      compact
      variant={variant}
      label={t(`collections.prompt.${route}`)}
      onPress={() => navigation.navigate(route)}
      style={styles.button}
    />
  );

  return (
    <View style={styles.prompt}>
      <AppText variant="strong">
        {t(available ? 'collections.prompt.title' : 'collections.prompt.unavailableTitle')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(available ? 'collections.prompt.message' : 'collections.prompt.unavailable')}
      </AppText>
      {available && (
        <View style={styles.buttons}>
          {way(ROUTES.signIn, 'primary')}
          {way(ROUTES.createAccount, 'secondary')}
        </View>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  prompt: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1 }
}));
