import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import UploadOffer from './components/account/UploadOffer.js';
import { renderHeader } from './components/ScreenHeader.js';
import TabBar from './components/TabBar.js';
import { ROUTES } from './constants/routes.js';
import useTheme from './hooks/useTheme.js';
import i18n from './i18n.js';
import AllPairsScreen from './screens/AllPairsScreen.js';
import CameraScreen from './screens/CameraScreen.js';
import CollectionScreen from './screens/CollectionScreen.js';
import CollectionsScreen from './screens/CollectionsScreen.js';
import ContrastScreen from './screens/ContrastScreen.js';
import CreateAccountScreen from './screens/CreateAccountScreen.js';
import DetailScreen from './screens/DetailScreen.js';
import EditorScreen from './screens/EditorScreen.js';
import ExploreScreen from './screens/ExploreScreen.js';
import ExtractScreen from './screens/ExtractScreen.js';
import ImportScreen from './screens/ImportScreen.js';
import KeptExportsScreen from './screens/KeptExportsScreen.js';
import LicensesScreen from './screens/LicensesScreen.js';
import PaywallScreen from './screens/PaywallScreen.js';
import RecolorScreen from './screens/RecolorScreen.js';
import ResetPasswordScreen from './screens/ResetPasswordScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import SharedPaletteScreen from './screens/SharedPaletteScreen.js';
import SignInScreen from './screens/SignInScreen.js';
import SwatchScreen from './screens/SwatchScreen.js';
import VisualizerScreen from './screens/VisualizerScreen.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Screens are named inside functions, so that each one's code first runs when it is opened.
const TABS = [
  [ROUTES.explore, () => ExploreScreen, { icon: 'compass' }],
  [ROUTES.extract, () => ExtractScreen, { icon: 'image' }],
  [ROUTES.contrast, () => ContrastScreen, { icon: 'contrast' }],
  [ROUTES.collections, () => CollectionsScreen, { icon: 'albums' }],
  [ROUTES.settings, () => SettingsScreen, { icon: 'settings' }]
];

const STACK = [
  [ROUTES.tabs, () => Tabs, { headerShown: false }],
  [ROUTES.editor, () => EditorScreen, { fullScreenGestureEnabled: false }],
  [ROUTES.detail, () => DetailScreen],
  [ROUTES.collection, () => CollectionScreen],
  [ROUTES.camera, () => CameraScreen],
  [ROUTES.swatch, () => SwatchScreen],
  [ROUTES.paletteContrast, () => ContrastScreen],
  [ROUTES.allPairs, () => AllPairsScreen],
  [ROUTES.visualizer, () => VisualizerScreen],
  [ROUTES.recolor, () => RecolorScreen],
  [ROUTES.importColors, () => ImportScreen],
  [ROUTES.sharedPalette, () => SharedPaletteScreen],
  [ROUTES.keptExports, () => KeptExportsScreen],
  [ROUTES.signIn, () => SignInScreen],
  [ROUTES.createAccount, () => CreateAccountScreen],
  [ROUTES.resetPassword, () => ResetPasswordScreen],
  [ROUTES.licenses, () => LicensesScreen],
  [ROUTES.paywall, () => PaywallScreen, { headerShown: false, animation: 'slide_from_bottom' }]
];

const LINKING = {
  prefixes: ['smalt://'],
  config: {
    initialRouteName: ROUTES.tabs,
    // SharedPaletteScreen also receives unknown paths, and reports a link that it cannot parse.
    screens: { [ROUTES.tabs]: '', [ROUTES.sharedPalette]: { path: 'palette', alias: ['*'] } }
  },
  // Links are inbound only: no other screen has a URL.
  getPathFromState: () => '/'
};

// Used after a crash, which reopening the launch URL could repeat.
const LINKING_WITHOUT_LAUNCH_URL = { ...LINKING, getInitialURL: () => null };

const screenOptions = ({ route }) => ({
  header: renderHeader,
  title: i18n.t(`common.screens.${route.name}`)
});

const screensOf = (Navigator, table) =>
  table.map(([name, getComponent, options]) => (
    <Navigator.Screen key={name} name={name} getComponent={getComponent} options={options} />
  ));

const renderTabBar = (props) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={screenOptions}>
      {screensOf(Tab, TABS)}
    </Tab.Navigator>
  );
}

export default function Navigation({ ignoresLaunchUrl, onReady }) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.ground, card: colors.panel }
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={ignoresLaunchUrl ? LINKING_WITHOUT_LAUNCH_URL : LINKING}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={screenOptions}>{screensOf(Stack, STACK)}</Stack.Navigator>
      <UploadOffer />
    </NavigationContainer>
  );
}
