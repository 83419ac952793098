const { createAppConfig } = require('../../config/createAppConfig');

// `npm run dev:phone` sets the address to the development server's on the local network.
module.exports = createAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  contactEmail: process.env.CONTACT_EMAIL ?? 'support@example.com',
  iosMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  androidMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  rootDirectory: '../..',
});
