import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ROUTES } from '../constants/routes.js';
import { canSell } from '../hooks/usePro.js';
import useProStatus from '../hooks/useProStatus.js';
import useRestore from '../hooks/useRestore.js';
import useStoreLinks from '../hooks/useStoreLinks.js';
import useTheme, { themed } from '../hooks/useTheme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import Panel from './Panel.js';

export default function ProStatusPanel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPro, hasLapsed, title, message } = useProStatus();
  const { restore, isRestoring } = useRestore();
  const { manageSubscription } = useStoreLinks();
  const showPlans = () => navigation.navigate(ROUTES.paywall);

  if (!canSell()) {
    return (
      <Panel flush title={t('pro.name')}>
        <ListRow
          icon="storefront-outline"
          title={t('pro.unavailable.title')}
          detail={t('pro.unavailable.message')}
        />
      </Panel>
    );
  }

  return (
    <Panel flush title={t('pro.name')}>
      <ListRow icon={isPro ? 'diamond' : 'diamond-outline'} title={title} detail={message} />
      {isPro ? (
        <ListRow icon="pricetags-outline" title={t('pro.seePlans')} onPress={showPlans} />
      ) : (
        <Button
          label={t(hasLapsed ? 'pro.renew' : 'pro.get')}
          onPress={showPlans}
          style={styles.offer}
        />
      )}
      <ListRow
        icon="refresh-outline"
        title={t('pro.restore.action')}
        aria-busy={isRestoring}
        trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        onPress={restore}
      />
      <ListRow
        role="link"
        icon="card-outline"
        title={t('pro.manage')}
        trailing={<Icon name="open-outline" size={17} tone="muted" />}
        onPress={manageSubscription}
      />
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  offer: { marginHorizontal: space.lg, marginBottom: space.sm }
}));
