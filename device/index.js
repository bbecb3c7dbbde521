import AsyncStorage from '@react-native-async-storage/async-storage';
import { assets } from './assets.js';
import { capture } from './capture.js';
import { clipboard } from './clipboard.js';
import { connectivity } from './connectivity.js';
import { createCrashReports } from './crashReports.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { photos } from './photos.js';
import { sharing } from './sharing.js';
import { tokenStore } from './tokenStore.js';

/** Everything that the app asks of a phone. */
export const phoneServices = () => ({
  crashReports: createCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  api: { baseUrl: process.env.EXPO_PUBLIC_API_URL || null },
  // A store adapter goes here: see docs/billing.md.
  billing: null,
  storage: AsyncStorage,
  assets,
  capture,
  clipboard,
  connectivity,
  files,
  haptics,
  links,
  photos,
  sharing,
  tokenStore
});
