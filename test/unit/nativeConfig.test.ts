import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = join(__dirname, '../..');
const packageFolder = require('../../app.json').expo.android.package.replaceAll('.', '/');
let folder: string;
let iosApp: string;

const read = (path: string) => readFileSync(join(folder, path), 'utf8').replace(/>\s+</g, '><');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read(`ios/${iosApp}/Info.plist`);

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(root, 'scripts/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: folder,
    stdio: 'pipe',
  });
  iosApp = readdirSync(join(folder, 'ios'))
    .find((name) => name.endsWith('.xcodeproj'))!
    .replace('.xcodeproj', '');
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('Android', () => {
  test("allows plain http and the user's own certificate authorities", () => {
    expect(manifest()).toContain('android:networkSecurityConfig="@xml/network_security_config"');
    const rules = read('android/app/src/main/res/xml/network_security_config.xml');
    expect(rules).toContain('<base-config cleartextTrafficPermitted="true">');
    expect(rules).toContain('<certificates src="system" /><certificates src="user" />');
  });

  test('asks for no needless permission, and removes those that libraries add', () => {
    const tags = [...manifest().matchAll(/<uses-permission [^>]*name="[^"]*\.(\w+)"[^>]*>/g)];
    const names = (removed: boolean) =>
      tags.filter(([tag]) => tag.includes('tools:node="remove"') === removed).map(([, name]) => name);
    expect(names(false).sort()).toEqual(['INTERNET', 'VIBRATE']);
    expect(names(true)).toEqual(
      expect.arrayContaining(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'RECEIVE']),
    );
  });

  test('keeps its data out of backups and takes no updates over the air', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  test('gives HTTP a client of its own before React Native starts', () => {
    expect(read(`android/app/src/main/java/${packageFolder}/MainApplication.kt`)).toMatch(
      /setOkHttpClientFactory[^]*maxRequestsPerHost = 32[^]*loadReactNative\(this\)/,
    );
  });

  test('rotates', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
  });
});

describe('iOS', () => {
  test('allows plain http to any host, and says why it wants the local network', () => {
    // Any further key in this dictionary, such as NSAllowsLocalNetworking, makes iOS ignore the first.
    expect(infoPlist()).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
    );
    expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('polls in the background without push', () => {
    expect(infoPlist()).toContain('<string>processing</string>');
    expect(infoPlist()).toContain('BGTaskSchedulerPermittedIdentifiers');
    expect(infoPlist()).not.toContain('remote-notification');
    expect(read(`ios/${iosApp}/${iosApp}.entitlements`)).not.toContain('aps-environment');
  });

  test('keeps its data out of backups and the HTTP cache', () => {
    expect(read(`ios/${iosApp}/AppDelegate.swift`)).toMatch(
      /diskCapacity: 0[^]*isExcludedFromBackup = true[^]*startReactNative/,
    );
  });

  test('runs on tablets, and rotates', () => {
    expect(read(`ios/${iosApp}.xcodeproj/project.pbxproj`)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(infoPlist()).toMatch(
      /<key>UISupportedInterfaceOrientations<\/key><array>(<string>\w+<\/string>){4}/,
    );
  });
});
