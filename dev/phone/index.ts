import Constants from 'expo-constants';

import { registerApp } from '../../src/registerApp';
import { createPhoneServices } from '../../src/services/phoneServices';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

registerApp(createPhoneServices(apiUrl));
