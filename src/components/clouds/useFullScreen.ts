import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

export interface FullScreen {
  isFullScreen: boolean;
  toggleFullScreen(): void;
}

/** Full screen hides the tab bar. It ends with the Android back button, and when `isAvailable` becomes false. */
export function useFullScreen(isAvailable: boolean): FullScreen {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  if (isFullScreen && !isAvailable) setIsFullScreen(false);

  useLayoutEffect(() => {
    if (!isFullScreen) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isFullScreen, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsFullScreen(false);
        return true;
      });
      return () => subscription.remove();
    }, [isFullScreen]),
  );

  return { isFullScreen, toggleFullScreen: useCallback(() => setIsFullScreen((value) => !value), []) };
}
