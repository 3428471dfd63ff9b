// A browser runs worklets as plain functions, so its bundle needs no copy of their source text.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};
const NATIVE_CONFIG = { presets: ['babel-preset-expo'] };

module.exports = (api) => (api.caller((caller) => caller?.platform === 'web') ? WEB_CONFIG : NATIVE_CONFIG);
