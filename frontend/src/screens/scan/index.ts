import type { ScanParams } from '../../navigation/params/scan';
import type { ScreenRegistry } from '../../navigation/routes';

export const SCAN_SCREENS: ScreenRegistry<ScanParams> = {};
