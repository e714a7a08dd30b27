import type { RecipeDefinition } from './recipeDefinition';

export const SAVORY_SNACKS: readonly RecipeDefinition[] = [
  {
    name: 'Hummus with carrot and cucumber',
    cuisine: 'mediterranean',
    minutes: 5,
    mainProtein: null,
    quantities: { hummus: 5, carrot: 2, cucumber: 1 },
    steps: ['Cut the carrots into sticks and dip them and the cucumber in the hummus.'],
  },
  {
    name: 'Salted edamame',
    cuisine: 'asian',
    minutes: 5,
    mainProtein: null,
    quantities: { edamame: 1 },
    steps: ['Boil the edamame for 4 minutes, drain and sprinkle with salt.'],
  },
  {
    name: 'Boiled eggs with cherry tomatoes',
    cuisine: 'homestyle',
    minutes: 12,
    mainProtein: null,
    quantities: { egg: 2, cherryTomatoes: 1 },
    steps: [
      'Boil the eggs for 9 minutes and cool in cold water.',
      'Peel, season and serve with the tomatoes.',
    ],
  },
  {
    name: 'Avocado rice cakes',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: null,
    quantities: { avocado: 1 / 2, riceCake: 2, lime: 1 / 4 },
    steps: ['Mash the avocado with the lime juice and salt and spread it on the rice cakes.'],
  },
  {
    name: 'Crispy paprika chickpeas',
    cuisine: 'mediterranean',
    minutes: 30,
    mainProtein: null,
    quantities: { chickpeas: 2 / 3, oliveOil: 1, paprika: 1 / 2 },
    steps: [
      'Pat the chickpeas dry, toss with the oil and roast at 425°F for 25 minutes.',
      'Toss with the paprika and salt while hot.',
    ],
  },
  {
    name: 'Tuna on crackers',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'tuna',
    quantities: { tuna: 3, crackers: 5, cucumber: 1 / 2, lemon: 1 / 4 },
    steps: [
      'Season the tuna with the lemon juice and black pepper and pile it on the crackers with the cucumber.',
    ],
  },
  {
    name: 'Turkey and cucumber roll-ups',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'deliTurkey',
    quantities: { deliTurkey: 3, cucumber: 1 / 2, cheddar: 1 / 2, mustard: 1 },
    steps: ['Spread the turkey with the mustard and roll it around the cucumber and cheddar.'],
  },
  {
    name: 'Smoked salmon rice cakes',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: 'smokedSalmon',
    quantities: { smokedSalmon: 3, riceCake: 2, cucumber: 1 / 2, lemon: 1 / 4 },
    steps: ['Top the rice cakes with the cucumber, salmon and a squeeze of lemon.'],
  },
  {
    name: 'Tomato and mozzarella with basil',
    cuisine: 'mediterranean',
    minutes: 5,
    mainProtein: null,
    quantities: { mozzarella: 2, cherryTomatoes: 1, basil: 1, balsamic: 1 },
    steps: [
      'Toss the halved tomatoes and torn mozzarella with the basil, vinegar and a pinch of salt.',
    ],
  },
  {
    name: 'Baked tortilla chips with salsa',
    cuisine: 'mexican',
    minutes: 15,
    mainProtein: null,
    quantities: { cornTortilla: 3, salsa: 4, canolaOil: 1 },
    steps: [
      'Brush the tortillas with the oil, cut into wedges and salt them.',
      'Bake at 400°F for 9 minutes and serve with the salsa.',
    ],
  },
  {
    name: 'Lemony peas with hemp seeds',
    cuisine: 'homestyle',
    minutes: 5,
    mainProtein: null,
    quantities: { peas: 1, hempSeeds: 1.5, lemon: 1 / 4 },
    steps: [
      'Boil the peas for 3 minutes, drain and toss with the hemp seeds, lemon juice and salt.',
    ],
  },
  {
    name: 'White bean dip with pepper strips',
    cuisine: 'mediterranean',
    minutes: 5,
    mainProtein: 'whiteBeans',
    quantities: { whiteBeans: 1 / 2, bellPepper: 1, oliveOil: 1, lemon: 1 / 4 },
    steps: [
      'Mash the beans with the oil, lemon juice and salt, and scoop up with strips of pepper.',
    ],
  },
];
