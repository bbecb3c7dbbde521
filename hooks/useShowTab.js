import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes.js';

/** `showTab(route, params)` closes the screens above the tabs and opens one of them. */
export default function useShowTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.navigate(ROUTES.tabs, { screen, params }, { pop: true }),
    [navigation]
  );
}
