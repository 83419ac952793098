import AsyncStorage from '@react-native-async-storage/async-storage';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { ThemeContext, themes } from '../styles';
import { createRequiredContext } from '../utils/createRequiredContext';

const STORAGE_KEY = 'appearance.v1';
const preferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type AppearancePreference = z.infer<typeof preferenceSchema>;

interface Appearance {
  preference: AppearancePreference;
  /** Applies `preference` at once, and rejects if it cannot be stored. */
  savePreference: (preference: AppearancePreference) => Promise<void>;
}

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('AppearanceContext');
export { useAppearance };

export async function loadAppearancePreference(): Promise<AppearancePreference> {
  return preferenceSchema.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

export function AppearanceProvider({
  initialPreference,
  children,
}: {
  initialPreference: AppearancePreference;
  children: ReactNode;
}) {
  const [preference, setPreference] = useState(initialPreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  const appearance = useMemo<Appearance>(
    () => ({
      preference,
      savePreference: (nextPreference) => {
        setPreference(nextPreference);
        return AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );

  return (
    <AppearanceContext value={appearance}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}
