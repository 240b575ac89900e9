module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset's own worklets plugin takes no options, and would ship each worklet's source to browsers.
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    // Jest runs CommonJS, where import() needs rewriting.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
