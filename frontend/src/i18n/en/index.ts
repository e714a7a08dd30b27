import type { ErrorReason } from '@fuelmark/domain/errors';
import { accounts } from './accounts';
import { admin } from './admin';
import { common } from './common';
import { community } from './community';
import { directory } from './directory';
import { legal } from './legal';
import { market } from './market';
import { mealPlans } from './mealPlans';
import { meals } from './meals';
import { pro } from './pro';
import { scan } from './scan';
import { settings } from './settings';
import { trainers } from './trainers';
import { workouts } from './workouts';

const errors = {
  ...common.errors,
  ...accounts.errors,
  ...scan.errors,
  ...workouts.errors,
  ...pro.errors,
  ...mealPlans.errors,
  ...community.errors,
  ...directory.errors,
  ...market.errors,
  ...trainers.errors,
} satisfies Record<ErrorReason, string>;

/** By the message of a zod check. */
const validation = {
  ...common.validation,
  ...accounts.validation,
  ...scan.validation,
  ...meals.validation,
  ...workouts.validation,
  ...directory.validation,
  ...admin.validation,
  ...market.validation,
  ...trainers.validation,
};

export const en = {
  common,
  errors,
  validation,
  accounts,
  legal,
  scan,
  meals,
  workouts,
  pro,
  mealPlans,
  community,
  directory,
  admin,
  market,
  trainers,
  settings,
};
