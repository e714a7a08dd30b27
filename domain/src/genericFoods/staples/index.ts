import { CONDIMENTS } from './condiments';
import { DAIRY_AND_EGGS } from './dairyAndEggs';
import { DISHES } from './dishes';
import { DRINKS } from './drinks';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES_AND_NUTS } from './legumesAndNuts';
import { MEAT_AND_FISH } from './meatAndFish';
import { MOST_LOGGED } from './mostLogged';
import { SNACKS_AND_SWEETS } from './snacksAndSweets';
import type { Staple } from './staple';
import { VEGETABLES } from './vegetables';

/** Equally good search matches are listed in this order. */
export const STAPLES: readonly Staple[] = [
  ...MOST_LOGGED,
  ...FRUITS,
  ...VEGETABLES,
  ...DAIRY_AND_EGGS,
  ...MEAT_AND_FISH,
  ...LEGUMES_AND_NUTS,
  ...GRAINS,
  ...DISHES,
  ...SNACKS_AND_SWEETS,
  ...CONDIMENTS,
  ...DRINKS,
];
