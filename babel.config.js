// Resolved from `expo`, so that the preset's version always matches the SDK.
const expoPreset = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] });

module.exports = { presets: [expoPreset] };
