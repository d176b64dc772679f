// On Android, expo-camera reads codes with Google's ML Kit, which uploads usage figures and has no setting against it.
// Its open-source transport finds the uploader through this service, and drops each event when the service is absent.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER_REGISTRY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    const others = (application.service ?? []).filter((service) => service.$['android:name'] !== UPLOADER_REGISTRY);
    application.service = [...others, { $: { 'android:name': UPLOADER_REGISTRY, 'tools:node': 'remove' } }];
    return mod;
  });
