import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../App.js';
import { phoneServices } from '../device/index.js';
import { refreshPro } from '../hooks/usePro.js';
import { browserStandIns } from './browser/index.js';
import { createLocalBilling } from './localBilling.js';

const inBrowser = Platform.OS === 'web';

// The dev API is on the machine that serves this bundle. Browser tests name a port of their own.
const apiHost = inBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const apiPort = globalThis.smaltApiPort ?? 3030;

const phone = phoneServices();
const services = {
  ...phone,
  ...(inBrowser && browserStandIns()),
  api: { baseUrl: `http://${apiHost}:${apiPort}` },
  billing: createLocalBilling({ storage: phone.storage, onExpire: refreshPro })
};

// For the console and the browser tests.
globalThis.smalt = services;

registerRootComponent(function Smalt() {
  return <App services={services} />;
});
