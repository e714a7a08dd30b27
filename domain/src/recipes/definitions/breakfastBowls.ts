import type { RecipeDefinition } from './recipeDefinition';

export const BREAKFAST_BOWLS: readonly RecipeDefinition[] = [
  {
    name: 'Yogurt, oats and blueberries',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'greekYogurt',
    quantities: { greekYogurt: 1, oats: 1 / 2, blueberries: 3 / 4, walnuts: 1, honey: 1 },
    steps: [
      'Stir the oats into the yogurt and let them soften for a few minutes.',
      'Top with the blueberries, chopped walnuts and honey.',
    ],
  },
  {
    name: 'Peanut butter and banana oatmeal',
    cuisine: 'homestyle',
    minutes: 10,
    mainProtein: null,
    quantities: { oats: 1 / 2, milk: 3 / 4, banana: 1, peanutButter: 1, cinnamon: 1 / 4 },
    steps: [
      'Simmer the oats with the milk, a splash of water and a pinch of salt for 5 minutes, stirring.',
      'Stir in the peanut butter and cinnamon and top with the sliced banana.',
    ],
  },
  {
    name: 'Apple and cinnamon oatmeal',
    cuisine: 'homestyle',
    minutes: 10,
    mainProtein: null,
    quantities: { oats: 1 / 2, apple: 1, raisins: 1, walnuts: 2, mapleSyrup: 2, cinnamon: 1 / 2 },
    steps: [
      'Dice the apple and simmer it with the oats, raisins, cinnamon and twice as much water as oats for 6 minutes.',
      'Top with the chopped walnuts and maple syrup.',
    ],
  },
  {
    name: 'Strawberry overnight oats',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: null,
    quantities: { oats: 1 / 2, soyMilk: 3 / 4, chiaSeeds: 1, strawberries: 1, mapleSyrup: 2 },
    steps: [
      'The night before, stir the oats, soy milk, chia seeds and maple syrup together in a jar and chill.',
      'In the morning, stir again and top with the sliced strawberries.',
    ],
  },
  {
    name: 'Chocolate protein oatmeal',
    cuisine: 'homestyle',
    minutes: 10,
    mainProtein: 'whey',
    quantities: { oats: 1 / 2, whey: 1, cocoa: 1, banana: 1 / 2, raspberries: 1 / 2 },
    steps: [
      'Simmer the oats and cocoa in twice as much water as oats for 5 minutes.',
      'Cool for a minute, then stir in the protein powder with a splash of water.',
      'Top with the sliced banana and the raspberries.',
    ],
  },
  {
    name: 'Raspberry and granola parfait',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'greekYogurt',
    quantities: { greekYogurt: 3 / 4, granola: 1 / 3, raspberries: 1, honey: 2 },
    steps: ['Layer the yogurt, raspberries and granola in a glass.', 'Drizzle with the honey.'],
  },
  {
    name: 'Cottage cheese and pineapple bowl',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'cottageCheese',
    quantities: { cottageCheese: 1, pineapple: 1, pumpkinSeeds: 2, honey: 1 },
    steps: [
      'Toast the pumpkin seeds in a dry pan until they start to pop.',
      'Top the cottage cheese with the pineapple, seeds and honey.',
    ],
  },
  {
    name: 'Mango and coconut chia pudding',
    cuisine: 'asian',
    minutes: 5,
    mainProtein: null,
    quantities: { chiaSeeds: 3, coconutMilk: 1 / 4, riceMilk: 1 / 2, mango: 3 / 4, mapleSyrup: 1 },
    steps: [
      'The night before, whisk the chia seeds with the coconut milk, rice milk and maple syrup. Whisk again after 5 minutes and chill.',
      'Top with the mango.',
    ],
  },
  {
    name: 'Warm quinoa with pear and seeds',
    cuisine: 'homestyle',
    minutes: 25,
    mainProtein: null,
    quantities: {
      quinoa: 1 / 4,
      riceMilk: 3 / 4,
      pear: 1,
      pumpkinSeeds: 1,
      mapleSyrup: 1,
      cinnamon: 1 / 2,
    },
    steps: [
      'Rinse the quinoa and simmer it, covered, with the rice milk and cinnamon for 18 minutes.',
      'Top with the diced pear, pumpkin seeds and maple syrup.',
    ],
  },
  {
    name: 'Creamy cornmeal porridge with peach',
    cuisine: 'homestyle',
    minutes: 15,
    mainProtein: null,
    quantities: { cornmeal: 1 / 3, riceMilk: 1, peach: 1, hempSeeds: 1, mapleSyrup: 2 },
    steps: [
      'Whisk the cornmeal into the cold rice milk with a splash of water and a pinch of salt.',
      'Simmer for 10 minutes, stirring often and adding water if it gets stiff.',
      'Top with the sliced peach, hemp seeds and maple syrup.',
    ],
  },
  {
    name: 'Cinnamon rice porridge with banana',
    cuisine: 'homestyle',
    minutes: 30,
    mainProtein: null,
    quantities: {
      whiteRice: 1 / 4,
      riceMilk: 3 / 4,
      banana: 1 / 2,
      sunflowerButter: 1,
      cinnamon: 1 / 2,
    },
    steps: [
      'Simmer the rice, covered, in twice its volume of water for 12 minutes.',
      'Add the rice milk and cinnamon and stir over low heat for 12 minutes, until creamy.',
      'Top with the sliced banana and the sunflower seed butter.',
    ],
  },
];
