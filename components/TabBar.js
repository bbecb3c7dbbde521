import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import DraftBar from './DraftBar.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** The five tabs, under the way back to an unsaved draft. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function open({ key, name, params }) {
    const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <DraftBar />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isOpen = index === state.index;
          const tone = isOpen ? 'accent' : 'muted';
          return (
            <Tappable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isOpen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={isOpen ? icon : `${icon}-outline`} size={24} tone={tone} />
              <AppText variant="tiny" tone={tone} numberOfLines={1} allowFontScaling={false}>
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  bar: { backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs
  }
}));
