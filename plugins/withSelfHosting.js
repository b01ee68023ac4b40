const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

// A home server often has plain http, or a certificate from its owner's own authority.
const networkSecurityConfig = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withNetworkSecurityFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'network_security_config.xml'), networkSecurityConfig);
      return mod;
    },
  ]);

const withNetworkSecurityLink = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });

// expo-notifications always asks for push, which the app never uses and a free Apple account cannot sign.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const launchEnd = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const excludeStorage = `var storage = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv")
    try? FileManager.default.createDirectory(at: storage, withIntermediateDirectories: true)
    var storageValues = URLResourceValues()
    storageValues.isExcludedFromBackup = true
    try? storage.setResourceValues(storageValues)

    `;

// MMKV keeps saved issues and drafts in Documents/mmkv, which iOS would copy to iCloud.
const withoutCloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(launchEnd))
      throw new Error('AppDelegate has changed: update plugins/withSelfHosting.js.');
    if (!contents.includes(excludeStorage))
      mod.modResults.contents = contents.replace(launchEnd, excludeStorage + launchEnd);
    return mod;
  });

/** List this first in app.json: the first plugin's changes are applied last, so they win. */
module.exports = (config) =>
  withPlugins(config, [withNetworkSecurityFile, withNetworkSecurityLink, withoutPush, withoutCloudBackup]);
