import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is truthy and the screen is focused, Android's back button calls it and stays. */
export function useHardwareBack(onBack) {
  const navigation = useContext(NavigationContext);
  const isEnabled = Boolean(onBack) && Platform.OS === 'android';

  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
