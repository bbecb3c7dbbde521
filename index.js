import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { phoneServices } from './device/index.js';

const services = phoneServices();

registerRootComponent(function Smalt() {
  return <App services={services} />;
});
