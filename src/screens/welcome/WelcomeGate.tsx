import { getFocusedRouteNameFromRoute, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { saveHasSeenWelcome } from '../../offline/welcomeStorage';
import { WelcomeScreen } from './WelcomeScreen';

interface WelcomeGateProps {
  isFirstLaunch: boolean;
  /** The tab navigator. */
  children: ReactNode;
}

/** Shows the welcome instead of `children`, until it ends or a link or a share opens a screen. */
export function WelcomeGate({ isFirstLaunch, children }: WelcomeGateProps) {
  const [isVisible, setIsVisible] = useState(isFirstLaunch);
  const isFocused = useIsFocused();
  const tabName = getFocusedRouteNameFromRoute(useRoute()) ?? 'Explore';
  if (isVisible && (!isFocused || tabName !== 'Explore')) setIsVisible(false);

  useEffect(() => {
    // A failed write only shows the welcome once more.
    if (!isVisible) saveHasSeenWelcome().catch(() => undefined);
  }, [isVisible]);

  return isVisible ? <WelcomeScreen onFinish={() => setIsVisible(false)} /> : children;
}
