import Constants from 'expo-constants';

import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/phoneServices';

registerApp(createPhoneServices(Constants.expoConfig?.extra?.apiUrl));
