import Constants from 'expo-constants';

import { registerApp } from './src/registerApp';
import { createPhoneServices, type PhoneSettings } from './src/services/phoneServices';

// app.config.ts validates the settings and refuses to build without them.
const settings = Constants.expoConfig?.extra as PhoneSettings;

registerApp(createPhoneServices(settings));
