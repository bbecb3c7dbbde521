import { Platform } from 'react-native';
import { MANAGE_SUBSCRIPTION_URL } from '../../device/billing.js';

test("the subscription link points at the platform's store", () => {
  const expectedHost = { ios: 'apps.apple.com', android: 'play.google.com' }[Platform.OS];
  expect(MANAGE_SUBSCRIPTION_URL).toContain(`https://${expectedHost}/`);
});
