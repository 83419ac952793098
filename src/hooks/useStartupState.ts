import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { setApiBaseUrl } from '../api/client';
import { loadAppearancePreference, type AppearancePreference } from '../contexts/AppearanceContext';
import { i18n, selectLanguage } from '../i18n';
import { loadSession, type StoredSession } from '../offline/sessionStorage';
import { loadHasSeenWelcome } from '../offline/welcomeStorage';
import type { Services, TokenStore } from '../services/types';
import { fontAssets } from '../styles/fonts';

export interface StartupState {
  appearancePreference: AppearancePreference;
  session: StoredSession;
  /** False for a restored account too, whose user knows the app. */
  isFirstLaunch: boolean;
}

async function loadStartupState(tokenStore: TokenStore): Promise<StartupState> {
  const [appearancePreference, session, hasSeenWelcome] = await Promise.all([
    loadAppearancePreference(),
    loadSession(tokenStore),
    loadHasSeenWelcome(),
    // Text falls back to the system font, so a failed or timed-out load must not stop the app.
    loadFonts(fontAssets).catch((error: unknown) => console.warn('Font loading failed', error)),
  ]);
  return { appearancePreference, session, isFirstLaunch: !hasSeenWelcome && !session.account };
}

/**
 * Loads what the first screen needs, and returns null until then. A failure is thrown to the error
 * boundary, so that unreadable storage is never mistaken for a new install.
 */
export function useStartupState({
  apiUrl,
  tokenStore,
  languageTags,
}: Services): StartupState | null {
  const [result, setResult] = useState<{ state: StartupState } | { error: unknown } | null>(null);
  const language = selectLanguage(languageTags);

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    setApiBaseUrl(apiUrl);
    loadStartupState(tokenStore).then(
      (state) => setResult({ state }),
      (error: unknown) => setResult({ error }),
    );
  }, [apiUrl, tokenStore]);

  if (result && 'error' in result) throw result.error;
  return result?.state ?? null;
}
