import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button with `onBack` while the screen is focused. */
export function useHardwareBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  // The newest listener runs first, so subscribing on each render would overtake a dialog on top.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
