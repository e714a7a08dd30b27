import type { SettingsParams } from '../../navigation/params/settings';
import type { ScreenRegistry } from '../../navigation/routes';

export const SETTINGS_SCREENS: ScreenRegistry<SettingsParams> = {};
