import getReleaseConfig from '../app.config';

const releaseVariables = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com/',
  CONTACT_EMAIL: 'support@example.com',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

beforeEach(() => {
  Object.assign(process.env, releaseVariables);
});

test.each(Object.keys(releaseVariables))('a release without %s fails and names it', (name) => {
  process.env[name] = '';
  expect(getReleaseConfig).toThrow(`${name} must be set`);
});

test('a release refuses an API address without TLS', () => {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'http://api.example.com' });
  expect(getReleaseConfig).toThrow('must be an https URL');
});

test('a release refuses a contact address that is not an email address', () => {
  Object.assign(process.env, { CONTACT_EMAIL: 'https://example.com/help' });
  expect(getReleaseConfig).toThrow('CONTACT_EMAIL must be an email address');
});

test('the API address loses its trailing slash', () => {
  expect(getReleaseConfig().extra.apiUrl).toBe('https://api.example.com');
});
