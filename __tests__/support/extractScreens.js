import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import FlashHost from '../../components/FlashHost.js';
import { renderHeader } from '../../components/ScreenHeader.js';
import { ROUTES } from '../../constants/routes.js';
import { provideServices } from '../../hooks/services.js';
import useExtraction from '../../hooks/useExtraction.js';
import '../../i18n.js';
import CameraScreen from '../../screens/CameraScreen.js';
import ExtractScreen from '../../screens/ExtractScreen.js';
import { fakeServices } from './fakeServices.js';
import { paint } from './images.js';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** A result of `photos.read`: one row with a pixel for each of `hexes`, transparent for null. */
export const createPhoto = (hexes) => ({
  picture: { uri: 'file:///photo.png' },
  image: paint(hexes.length, 1, (x) => hexes[x])
});

export const pressButton = (label) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: label })));

/** Renders Extract, with Camera as a route. `photoOverrides` replaces methods of the adapter. */
export function renderExtractScreens(photoOverrides) {
  const photos = {
    choose: jest.fn(async () => 'file:///photo.png'),
    read: jest.fn(async () => createPhoto(['#23409A'])),
    requestCameraPermission: jest.fn(async () => true),
    hasCameraPermission: jest.fn(async () => true),
    ...photoOverrides
  };
  const services = fakeServices({ photos });
  provideServices(services);
  useExtraction.setState(useExtraction.getInitialState());
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ header: renderHeader }}>
        <Stack.Screen name={ROUTES.extract} component={ExtractScreen} />
        <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
        <Stack.Screen name={ROUTES.sharedPalette} component={BlankScreen} />
      </Stack.Navigator>
      <FlashHost />
    </NavigationContainer>
  );
  return { navigation, photos, links: services.links };
}
