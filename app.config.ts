import type { ConfigContext } from 'expo/config';

// A plugin's path is relative to the project, and dev/ is a second project that shares app.json.
export default ({ config }: ConfigContext) => ({
  ...config,
  plugins: [...(config.plugins ?? []), './modules/font-catalog/plugin/withAndroidPrivacy.ts'],
});
