import type { DirectoryParams } from '../../navigation/params/directory';
import type { ScreenRegistry } from '../../navigation/routes';

export const DIRECTORY_SCREENS: ScreenRegistry<DirectoryParams> = {};
