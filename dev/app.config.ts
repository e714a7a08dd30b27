import frontendConfig from '../frontend/app.json';

const { expo } = frontendConfig;

// A separate identifier lets the development build sit beside the store build.
export default {
  ...expo,
  name: `${expo.name} Dev`,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
