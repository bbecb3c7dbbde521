import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import { ROUTES } from '../../constants/routes.js';
import useProGate from '../../hooks/useProGate.js';
import useProLabel from '../../hooks/useProLabel.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

function Tool({ route, icon, locked, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`common.screens.${route}`);
  return (
    <Tappable label={useProLabel(title, locked)} onPress={() => onOpen(route)} style={styles.tool}>
      <Icon name={icon} size={24} tone="accent" />
      <AppText variant="label">{title}</AppText>
      {locked && <Icon name="lock-closed" size={13} tone="muted" style={styles.lock} />}
    </Tappable>
  );
}

export default function ToolButtons({ params }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { locked, guard } = useProGate(PRO_FEATURES.recolor);
  const open = (route) => navigation.navigate(route, params);
  return (
    <View style={styles.tools}>
      <Tool route={ROUTES.paletteContrast} icon="contrast-outline" onOpen={open} />
      <Tool route={ROUTES.visualizer} icon="easel-outline" onOpen={open} />
      <Tool
        route={ROUTES.recolor}
        icon="color-fill-outline"
        locked={locked}
        onOpen={(route) => guard(() => open(route))}
      />
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    backgroundColor: colors.panel,
    borderRadius: radius.control,
    ...shadow.panel
  },
  lock: { position: 'absolute', top: space.sm, right: space.sm }
}));
