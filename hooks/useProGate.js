import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes.js';
import usePro, { isProNow } from './usePro.js';

/**
 * The one gate in front of every Pro feature. `locked` is for showing the lock. `guard(action)`
 * runs the action if the user is Pro at that moment, and otherwise opens the Paywall.
 */
export default function useProGate(feature) {
  const navigation = useNavigation();
  const { isPro } = usePro();
  const guard = useCallback(
    (action) => (isProNow() ? action() : navigation.navigate(ROUTES.paywall, { feature })),
    [navigation, feature]
  );
  return { locked: !isPro, guard };
}
