import type { ProParams } from '../../navigation/params/pro';
import type { ScreenRegistry } from '../../navigation/routes';

export const PRO_SCREENS: ScreenRegistry<ProParams> = {};
