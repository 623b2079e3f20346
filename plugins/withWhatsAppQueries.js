const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const PACKAGE_NAMES = ['com.whatsapp', 'com.whatsapp.w4b'];

/** Both systems hide another app from an installed-app check unless it is declared. */
module.exports = function withWhatsAppQueries(config) {
  const androidConfig = withAndroidManifest(config, (modConfig) => {
    const [queries] = (modConfig.modResults.manifest.queries ??= [{}]);
    const otherPackages = (queries.package ?? []).filter(
      (element) => !PACKAGE_NAMES.includes(element.$['android:name'])
    );
    queries.package = [
      ...otherPackages,
      ...PACKAGE_NAMES.map((name) => ({ $: { 'android:name': name } })),
    ];
    return modConfig;
  });

  return withInfoPlist(androidConfig, (modConfig) => {
    const schemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, 'whatsapp'])];
    return modConfig;
  });
};
