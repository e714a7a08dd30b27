import type { RecipeDefinition } from './recipeDefinition';

export const BREAKFAST_TOASTS_AND_SMOOTHIES: readonly RecipeDefinition[] = [
  {
    name: 'Smoked salmon bagel',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'smokedSalmon',
    quantities: { smokedSalmon: 3, bagel: 1, ricotta: 1 / 4, cucumber: 1 / 2, lemon: 1 / 4 },
    steps: [
      'Split and toast the bagel and spread it with the ricotta.',
      'Top with the cucumber, salmon, black pepper and a squeeze of lemon.',
    ],
  },
  {
    name: 'Almond butter and banana toast',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: null,
    quantities: { almondButter: 1.5, ryeBread: 2, banana: 1, cinnamon: 1 / 4 },
    steps: [
      'Toast the bread and spread it with the almond butter.',
      'Top with the sliced banana and the cinnamon.',
    ],
  },
  {
    name: 'Tomato and olive oil toast',
    cuisine: 'mediterranean',
    minutes: 10,
    mainProtein: null,
    quantities: { tomato: 1, ryeBread: 2, oliveOil: 3, garlic: 1, orange: 1 },
    steps: [
      'Toast the bread and rub it with the cut garlic.',
      'Grate the tomato, salt it and spoon it over the toast with the oil.',
      'Serve with the orange.',
    ],
  },
  {
    name: 'Ricotta toast with peach and honey',
    cuisine: 'mediterranean',
    minutes: 5,
    mainProtein: 'ricotta',
    quantities: { ricotta: 1 / 3, bread: 2, peach: 1, honey: 2, almonds: 1 },
    steps: [
      'Toast the bread and spread it with the ricotta.',
      'Top with the sliced peach, chopped almonds and honey.',
    ],
  },
  {
    name: 'Berry protein smoothie',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'whey',
    quantities: { whey: 1, milk: 1, blueberries: 3 / 4, banana: 1 },
    steps: [
      'Put the milk in a blender, then the protein powder, blueberries, banana and a few ice cubes.',
      'Blend until smooth.',
    ],
  },
  {
    name: 'Green mango smoothie',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: null,
    quantities: { mango: 1, banana: 1, spinach: 1, hempSeeds: 2, riceMilk: 3 / 4 },
    steps: [
      'Blend the spinach with the rice milk until no flecks remain.',
      'Add the mango, banana, hemp seeds and a few ice cubes and blend again.',
    ],
  },
  {
    name: 'Chocolate and banana soy shake',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'soyProtein',
    quantities: { soyProtein: 1, soyMilk: 1.25, banana: 1, cocoa: 1 },
    steps: [
      'Put the soy milk in a blender, then the protein powder, banana, cocoa and a few ice cubes.',
      'Blend until smooth.',
    ],
  },
];
