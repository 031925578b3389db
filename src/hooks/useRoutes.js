import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives `openTab(name, params)`, which also closes the screens above the tabs. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true }),
    [navigation],
  );
};

/** Goes back, or to the first screen when this one was opened by its address. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.replace(navigation.getState().routeNames[0]),
    [navigation],
  );
};
