import Constants from 'expo-constants';

import { registerApp } from '../../src/registerApp';
import { createPhoneServices } from '../../src/services/phoneServices';
import { createPhoneBilling } from './billing';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

registerApp({ ...createPhoneServices(apiUrl), createBilling: createPhoneBilling });
