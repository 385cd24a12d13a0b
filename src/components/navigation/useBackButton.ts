import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `wanted`, Android's back button does this and doesn't leave the screen. */
export function useBackButton(wanted: boolean, onPress: () => void): void {
  const listens = useIsFocused() && wanted && Platform.OS === 'android';
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!listens) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => listener.remove();
  }, [listens]);
}
