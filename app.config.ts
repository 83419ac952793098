import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { createAppConfig } from './config/createAppConfig';

function readRequiredVariable(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`${name} must be set for a release build; see docs/phone.md`);
  return value;
}

function readApiUrl(): string {
  const apiUrl = readRequiredVariable('EXPO_PUBLIC_API_URL').replace(/\/+$/, '');
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
  }
  return apiUrl;
}

function readContactEmail(): string {
  const email = readRequiredVariable('CONTACT_EMAIL');
  if (!z.email().safeParse(email).success) {
    throw new Error(`CONTACT_EMAIL must be an email address, got "${email}"`);
  }
  return email;
}

export default function getReleaseConfig(): ExpoConfig {
  return createAppConfig({
    apiUrl: readApiUrl(),
    contactEmail: readContactEmail(),
    iosMapsApiKey: readRequiredVariable('GOOGLE_MAPS_IOS_API_KEY'),
    androidMapsApiKey: readRequiredVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
  });
}
