import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import FlashHost from '../../components/FlashHost.js';
import { renderHeader } from '../../components/ScreenHeader.js';
import { ROUTES } from '../../constants/routes.js';
import { provideServices } from '../../hooks/services.js';
import '../../i18n.js';
import { fakeServices } from './fakeServices.js';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Renders one screen. Every other route is blank; `navigation.getCurrentRoute()` tells which. */
export function renderScreen(component, { params, services = fakeServices() } = {}) {
  provideServices(services);
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ header: renderHeader }}>
        <Stack.Screen name="tested" component={component} initialParams={params} />
        {Object.values(ROUTES).map((name) => (
          <Stack.Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Stack.Navigator>
      <FlashHost />
    </NavigationContainer>
  );
  return { navigation, services };
}
