const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withMainApplication,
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

/** Puts code before a landmark in a generated file, once. */
const withCode = (withFile, landmark, code) => (config) =>
  withFile(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(landmark))
      throw new Error(`"${landmark}" is gone: update plugins/withSelfHosting.js.`);
    if (!contents.includes(code))
      mod.modResults.contents = contents.replace(landmark, `${code}\n    ${landmark}`);
    return mod;
  });

// iOS would copy Documents/mmkv to iCloud, and keep requests, headers included, in its HTTP cache.
const withPrivateStorage = withCode(
  withAppDelegate,
  'let delegate = ReactNativeDelegate()',
  `URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    var storage = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv")
    try? FileManager.default.createDirectory(at: storage, withIntermediateDirectories: true)
    var storageValues = URLResourceValues()
    storageValues.isExcludedFromBackup = true
    try? storage.setResourceValues(storageValues)`,
);

// With the usual five calls to a host, a probe would queue behind the slow calls that it is to vouch for.
// Without a connect timeout, a dead IPv6 route never gives way to IPv4. This client also has no disk cache.
const withHttpClient = withCode(
  withMainApplication,
  'loadReactNative(this)',
  `com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = 32 })
        .connectTimeout(3, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`,
);

/** List this first in app.json: the first plugin's changes are applied last, so they win. */
module.exports = (config) =>
  withPlugins(config, [
    withNetworkSecurityFile,
    withNetworkSecurityLink,
    withoutPush,
    withPrivateStorage,
    withHttpClient,
  ]);
