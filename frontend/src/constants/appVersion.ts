import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const APP_VERSION = `${Constants.expoConfig?.version} (${Platform.OS} ${Platform.Version})`;
