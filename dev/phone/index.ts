import Constants from 'expo-constants';

import { registerApp } from '../../src/registerApp';
import { createPhoneServices, type PhoneSettings } from '../../src/services/phoneServices';
import { createPhoneBilling } from './billing';

const settings = Constants.expoConfig?.extra as PhoneSettings;

registerApp({ ...createPhoneServices(settings), createBilling: createPhoneBilling });
