import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { getLanguageDirection, selectLanguage } from '../../src/i18n';
import { simulateFontScale } from './fontScale';
import { createPreviewServices } from './services';
import { getSettings } from './settings';
import { SettingsPanel } from './SettingsPanel';

const services = createPreviewServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080');
const language = selectLanguage(services.languageTags);
// `I18nManager` does nothing in a browser; react-native-web mirrors the layout under these props.
const localeProps = { lang: language, dir: getLanguageDirection(language) };

// Modals render outside the app's root element.
document.body.dir = localeProps.dir;

// Makes `useWindowDimensions` report the phone frame instead of the desktop window.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
});
// A module imported above has already made react-native-web measure the window.
window.visualViewport?.dispatchEvent(new Event('resize'));

simulateFontScale(Number(getSettings().fontScale));

function Preview() {
  return (
    <View {...localeProps} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
}

registerRootComponent(Preview);

const panelElement = document.getElementById('panel');
if (panelElement) createRoot(panelElement).render(<SettingsPanel />);
