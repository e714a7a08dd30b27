import frontendConfig from '../frontend/app.json';

const { expo } = frontendConfig;

// Separate identifiers let the development build sit beside the store build.
export default {
  ...expo,
  name: `${expo.name} Dev`,
  // The QR code opens the app that registered the scheme exp+{slug}.
  slug: `${expo.slug}-dev`,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
