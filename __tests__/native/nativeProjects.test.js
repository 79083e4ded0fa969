import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@tidypin/domain';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {
  NATIVE_PERMISSIONS,
  PRECISE_LOCATION_PURPOSE_KEY,
} from '../../src/services/device/nativePermissions';
import {PROJECT_DIRECTORY, readProjectFile} from '../support/nativeTools';

const IOS_PERMISSION_SETUP = {
  'ios.permission.CAMERA': {
    handlerName: 'Camera',
    usageKey: 'NSCameraUsageDescription',
  },
  'ios.permission.LOCATION_WHEN_IN_USE': {
    handlerName: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
};
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tidypin';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Tidypin/Info.plist');
const xcodeProject = readProjectFile('ios/Tidypin.xcodeproj/project.pbxproj');

const iosPermissions = Object.values(NATIVE_PERMISSIONS.ios)
  .flat()
  .map(permission => IOS_PERMISSION_SETUP[permission]);
const iosUsageKeys = [
  ...iosPermissions.map(({usageKey}) => usageKey),
  'NSPhotoLibraryUsageDescription',
  // Never shown. App Store Connect requires it because the geolocation library links that API.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  PRECISE_LOCATION_PURPOSE_KEY,
].sort();

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

describe('permissions', () => {
  test('Android declares exactly the permissions in use', () => {
    const expected = [
      ...Object.values(NATIVE_PERMISSIONS.android).flat(),
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
    ];

    expect(
      listCaptures(manifest, /<uses-permission android:name="([^"]+)" \/>/g),
    ).toEqual(expected.sort());
  });

  test('Android removes the unused permissions that libraries declare', () => {
    expect(
      listCaptures(
        manifest,
        /android\.permission\.(\w+)" tools:node="remove"/g,
      ),
    ).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the Podfile sets up exactly the permission handlers in use', () => {
    const [setupCall] = readProjectFile('ios/Podfile').match(
      /setup_permissions\([^)]+/,
    );
    const expected = [
      ...iosPermissions.map(({handlerName}) => handlerName),
      'LocationAccuracy',
      'Notifications',
    ];

    expect(listCaptures(setupCall, /'(\w+)'/g)).toEqual(expected.sort());
  });

  test('Info.plist explains exactly the permissions in use', () => {
    const pattern =
      /<key>(\w+(?:UsageDescription|Purpose))<\/key>\s*<string>[^<]/g;

    expect(listCaptures(infoPlist, pattern)).toEqual(iosUsageKeys);
  });

  test.each(LANGUAGES)('iOS has every permission text in %s', language => {
    const stringsPath = `Tidypin/${language === 'zh' ? 'zh-Hans' : language}.lproj/InfoPlist.strings`;

    expect(xcodeProject).toContain(stringsPath);
    expect(
      listCaptures(
        readProjectFile(`ios/${stringsPath}`),
        /^"(\w+)" = "[^"]+";$/gm,
      ),
    ).toEqual(iosUsageKeys);
  });
});

test('every source file and resource of the Xcode project exists', () => {
  const missingPaths = listCaptures(
    xcodeProject,
    /path = "?((?:Tidypin|\.\.)\/[^";]+)/g,
  ).filter(
    filePath => !existsSync(path.join(PROJECT_DIRECTORY, 'ios', filePath)),
  );

  expect(missingPaths).toEqual([]);
});

test.each(
  readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  ),
)('iOS bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test('both platforms open tidypin:// links', () => {
  expect(manifest).toContain('android:scheme="tidypin"');
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>tidypin</,
  );
});

test('both platforms start the component that the entry points register', () => {
  expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `String = "${appName}"`,
  );
  expect(readProjectFile('ios/Tidypin/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the version has the form from which both platforms derive a build number', () => {
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});
