import Constants from 'expo-constants';

import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/phoneServices';

// app.config.ts validates the address and refuses to build without it.
const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

registerApp(createPhoneServices(apiUrl));
