import type { AdminParams } from '../../navigation/params/admin';
import type { ScreenRegistry } from '../../navigation/routes';

export const ADMIN_SCREENS: ScreenRegistry<AdminParams> = {};
