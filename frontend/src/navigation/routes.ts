import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountsParams } from './params/accounts';
import type { AdminParams } from './params/admin';
import type { CommunityParams } from './params/community';
import type { DirectoryParams } from './params/directory';
import type { MarketParams } from './params/market';
import type { MealPlansParams } from './params/mealPlans';
import type { MealsParams } from './params/meals';
import type { ProParams } from './params/pro';
import type { ScanParams } from './params/scan';
import type { SettingsParams } from './params/settings';
import type { TrainersParams } from './params/trainers';
import type { WorkoutsParams } from './params/workouts';

export type TabParams = {
  Today: undefined;
  Scan: undefined;
  Train: undefined;
  Feed: undefined;
  Market: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountsParams &
  ScanParams &
  MealsParams &
  WorkoutsParams &
  ProParams &
  MealPlansParams &
  CommunityParams &
  DirectoryParams &
  AdminParams &
  MarketParams &
  TrainersParams &
  SettingsParams;

export type RouteName = keyof RootStackParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;

export interface ScreenDefinition<Name extends RouteName> {
  /** A function, so that Metro's inline requires load the screen when it first opens. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** Slides up from the bottom. */
  isModal?: boolean;
}

/** One feature's screens. */
export type ScreenRegistry<Params> = {
  [Name in keyof Params & RouteName]: ScreenDefinition<Name>;
};

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
