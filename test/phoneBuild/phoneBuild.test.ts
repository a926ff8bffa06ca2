import { readFileSync } from 'node:fs';

import { exportPhoneBundles, getBundlePath, introspectNativeConfig, PLATFORMS } from './phoneBuild';

describe('the production bundles', () => {
  beforeAll(exportPhoneBundles);

  describe.each(PLATFORMS)('%s', (platform) => {
    let sourcePaths: string[];

    beforeAll(() => {
      sourcePaths = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
    });

    it('contains source from app/ and core/, and from no other directory of the project', () => {
      const projectPaths = sourcePaths.filter(
        (path) => path.startsWith('/') && !path.includes('/node_modules/'),
      );

      const directories = new Set(projectPaths.map((path) => path.split('/')[1]));

      expect(directories).toEqual(new Set(['app', 'core']));
    });

    it('contains no package of the browser preview or the server', () => {
      const packagePattern =
        /node_modules\/(react-native-web|maplibre-gl|firebase-admin|firebase-functions)\//;

      expect(sourcePaths.filter((path) => packagePattern.test(path))).toEqual([]);
    });
  });
});

describe('the native configuration', () => {
  let infoPlist: { UIBackgroundModes?: string[] };
  let androidPermissions: string[];

  beforeAll(async () => {
    const { ios, android } = await introspectNativeConfig();
    infoPlist = ios.infoPlist;
    const permissionElements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
    androidPermissions = permissionElements
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);
  });

  it('asks iOS for location only while the app is in use', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('declares no iOS background mode for location', () => {
    expect(infoPlist.UIBackgroundModes ?? []).not.toContain('location');
  });

  it('asks Android for foreground location only', () => {
    expect(androidPermissions.filter((name) => name.includes('LOCATION')).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  it('asks neither platform for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(androidPermissions).not.toContain('android.permission.RECORD_AUDIO');
  });
});
