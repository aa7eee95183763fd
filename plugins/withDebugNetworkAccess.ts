import path from 'node:path';

import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function grantInternetPermission(manifestPath: string): Promise<void> {
  const { Manifest, Permissions } = AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(manifestPath);
  Permissions.removePermissions(document, [INTERNET_PERMISSION]);
  // A build type's manifest outranks the main one, so "replace" overrides its "remove".
  const attributes = { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' };
  document.manifest['uses-permission']?.push({ $: attributes });
  await Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** `android.blockedPermissions` applies to every build, but a debug build must reach Metro. */
const withDebugNetworkAccess: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await grantInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withDebugNetworkAccess;
