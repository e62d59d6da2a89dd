const { withAndroidManifest } = require('expo/config-plugins');

const COMPOSER_SCHEME = 'twitter';

/** Declares the composer's URL scheme, without which `canOpenURL` is always false on Android 11 and later. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const [queries] = modConfig.modResults.manifest.queries;
    const isDeclared = queries.intent.some(({ data }) => data?.[0].$['android:scheme'] === COMPOSER_SCHEME);
    if (!isDeclared) {
      queries.intent.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': COMPOSER_SCHEME } }],
      });
    }
    return modConfig;
  });
