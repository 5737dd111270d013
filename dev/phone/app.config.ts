import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import root from '../../app.config';

// This entry runs inside the build that the root's config makes, so it takes only what the running
// app reads. The rest names files relative to the root.
const config: ExpoConfig = {
  name: root.name,
  slug: root.slug,
  version: root.version,
  platforms: root.platforms,
  scheme: root.scheme,
  orientation: root.orientation,
  userInterfaceStyle: root.userInterfaceStyle,
  extra: root.extra,
};

export default config;
