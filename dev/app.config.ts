import { join } from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** What Expo Go and a browser use of the release's config. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, description, version, userInterfaceStyle, primaryColor } = getConfig(
    join(projectRoot, '../mobile'),
    { skipPlugins: true },
  ).exp;
  return {
    name,
    slug,
    description,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    icon: '../mobile/assets/icon.png',
    web: { lang: 'en-AU', themeColor: primaryColor, favicon: '../mobile/assets/favicon.png' },
  };
}
