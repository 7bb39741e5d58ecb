import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';
import { run } from '../run';
import { check, checkEqual } from './check';

const APP_ID = 'com.example.checked';
const APP_LINK_HOST = 'leads.example.com';

interface Projects {
  has(pattern: string): boolean;
  /** The first file that matches, without the space between its tags. */
  read(pattern: string): string;
}

function scratchCopy(): string {
  const cwd = mkdtempSync(join(tmpdir(), 'leads-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join('app', name), join(cwd, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'), 'junction');
  return cwd;
}

function prebuild(cwd: string, variant: string): Projects {
  const env = { APP_ID, APP_LINK_HOST, APP_VARIANT: variant, EXPO_NO_GIT_STATUS: '1' };
  run('npx expo prebuild --no-install --clean', { cwd, env });

  const find = (pattern: string): string[] => globSync(pattern, { cwd, absolute: true });
  return {
    has: (pattern) => find(pattern).length > 0,
    read: (pattern) => readFileSync(find(pattern)[0] ?? pattern, 'utf8').replace(/>\s+</g, '><'),
  };
}

const INFO = 'ios/*/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const captured = (text: string, pattern: RegExp): (string | undefined)[] =>
  [...text.matchAll(pattern)].map(([, group]) => group).sort();

function checkIos({ has, read }: Projects): void {
  const info = read(INFO);
  checkEqual(
    captured(info, /<key>(\w+UsageDescription|UIBackgroundModes)</g),
    ['NSLocationWhenInUseUsageDescription'],
    'iOS asks only for location while in use',
  );
  check(read('ios/*/project.pbxproj').includes(APP_ID), 'iOS has the bundle id');
  check(info.includes('<string>leads</string>'), 'iOS opens leads:// links');
  check(
    read('ios/*/*.entitlements').includes(`applinks:${APP_LINK_HOST}`),
    'iOS opens https links',
  );
  check(has('ios/**/AppIcon.appiconset/*dark*.png'), 'iOS has its icons');
  check(has('ios/**/SplashScreenLogo.imageset/dark_image.png'), 'iOS has its splash screens');
}

function checkAndroid({ has, read }: Projects): void {
  const manifest = read(MANIFEST);
  const permission = '<uses-permission android:name="[\\w.]*\\.(\\w+)"';
  const isRemoved = '[^>]*tools:node="remove"';
  checkEqual(
    captured(manifest, new RegExp(`${permission}(?!${isRemoved})`, 'g')),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'],
    "Android's own manifest asks only for location, the network and vibration",
  );
  const removed = captured(manifest, new RegExp(permission + isRemoved, 'g'));
  for (const name of ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
    check(removed.includes(name), `no Android library can add ${name}`);
  }
  check(read('android/app/build.gradle').includes(APP_ID), 'Android has the package name');
  check(/allowBackup="false"/.test(manifest), 'Android makes no backup');
  check(/dataExtractionRules="@xml/.test(manifest), 'Android limits phone-to-phone transfer');
  check(manifest.includes('android:scheme="leads"'), 'Android opens leads:// links');
  check(
    manifest.includes(`android:host="${APP_LINK_HOST}" android:pathPrefix="/projects/"`),
    'Android opens https links',
  );
  for (const picture of ['ic_launcher_monochrome', 'notification_icon', 'splashscreen_logo']) {
    check(has(`android/app/src/main/res/*/${picture}.*`), `Android has its ${picture}`);
  }
}

function checkPlainHttp({ read }: Projects, isAllowed: boolean): void {
  const verb = isAllowed ? 'allows' : 'refuses';
  checkEqual(
    captured(read(INFO), /<key>(NSAllows\w+)<\/key><true/g),
    isAllowed ? ['NSAllowsLocalNetworking'] : [],
    `iOS ${verb} plain HTTP on a LAN`,
  );
  check(
    read(MANIFEST).includes(`usesCleartextTraffic="${isAllowed}"`),
    `Android ${verb} plain HTTP`,
  );
}

export function checkNativeProjects(): void {
  // One copy for both, so that the icons are resized once.
  const folder = scratchCopy();
  const production = prebuild(folder, 'production');
  checkIos(production);
  checkAndroid(production);
  checkPlainHttp(production, false);
  checkPlainHttp(prebuild(folder, 'development'), true);
  rmSync(folder, { recursive: true });
}
