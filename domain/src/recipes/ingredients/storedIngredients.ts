import { defineIngredients } from './ingredient';

export const GRAINS = defineIngredients('grains', {
  oats: ['08120', 'Rolled oats', 'cup', 81, ['gluten'], 'oatmeal porridge'],
  granola: [
    '08037',
    'Granola',
    'cup',
    122,
    ['gluten', 'treeNut', 'peanut', 'soy', 'sesame', 'dairy', 'honey'],
    'oats',
  ],
  whiteRice: ['20044', 'White rice, dry', 'cup', 185, []],
  brownRice: ['20036', 'Brown rice, dry', 'cup', 185, []],
  quinoa: ['20035', 'Quinoa, dry', 'cup', 170, []],
  couscous: ['20028', 'Couscous, dry', 'cup', 173, ['gluten']],
  bulgur: ['20012', 'Bulgur, dry', 'cup', 140, ['gluten']],
  cornmeal: ['20020', 'Cornmeal', 'cup', 122, [], 'corn polenta grits'],
  pasta: ['20120', 'Pasta, dry, egg-free', 'oz', 28.35, ['gluten'], 'spaghetti'],
  riceNoodles: ['20133', 'Rice noodles, dry', 'oz', 28.35, []],
  soba: ['20114', 'Soba noodles, dry', 'oz', 28.35, ['gluten'], 'buckwheat'],
  flour: ['20081', 'All-purpose flour', 'cup', 125, ['gluten']],
  chickpeaFlour: ['16157', 'Chickpea flour', 'cup', 92, []],
  breadcrumbs: [
    '18079',
    'Breadcrumbs',
    'tbsp',
    6.8,
    ['gluten', 'dairy', 'egg', 'soy', 'sesame', 'honey'],
  ],
  riceCake: ['19051', 'Plain rice cakes', 'whole', 9, []],
  crackers: ['18235', 'Whole-wheat crackers', 'whole', 4.6, ['gluten', 'soy', 'sesame', 'dairy']],
});

export const CANNED_GOODS = defineIngredients('cannedGoods', {
  blackBeans: ['16015', 'Black beans, drained', 'cup', 172, [], 'legumes'],
  kidneyBeans: ['16028', 'Kidney beans, drained', 'cup', 177, [], 'legumes'],
  whiteBeans: ['16050', 'White beans, drained', 'cup', 179, [], 'legumes cannellini'],
  chickpeas: ['16057', 'Chickpeas, drained', 'cup', 164, [], 'legumes garbanzo beans'],
  lentils: ['16070', 'Cooked lentils, drained', 'cup', 198, [], 'legumes'],
  redLentils: ['16144', 'Red lentils, dry', 'cup', 192, [], 'legumes'],
  cannedTomatoes: ['11693', 'Crushed tomatoes', 'cup', 242, [], 'nightshade'],
  coconutMilk: ['12118', 'Coconut milk', 'cup', 226, ['treeNut']],
  olives: ['09193', 'Black olives, sliced', 'tbsp', 8.4, []],
  salsa: ['06164', 'Salsa', 'tbsp', 16, [], 'tomato onion cilantro coriander spicy nightshade'],
});

export const FROZEN = defineIngredients('frozen', {
  peas: ['11312', 'Frozen peas', 'cup', 134, []],
  corn: ['11178', 'Frozen corn', 'cup', 136, [], 'sweetcorn'],
  edamame: ['11212', 'Shelled edamame', 'cup', 155, ['soy']],
});

export const NUTS_AND_DRIED_FRUIT = defineIngredients('nutsAndDriedFruit', {
  almonds: ['12061', 'Almonds', 'tbsp', 8.9, ['treeNut']],
  walnuts: ['12155', 'Walnuts', 'tbsp', 7.3, ['treeNut']],
  cashews: ['12087', 'Cashews', 'tbsp', 8.6, ['treeNut']],
  peanuts: ['16090', 'Roasted peanuts', 'tbsp', 9.1, ['peanut']],
  peanutButter: ['16098', 'Peanut butter', 'tbsp', 16, ['peanut', 'soy']],
  almondButter: ['12195', 'Almond butter', 'tbsp', 16, ['treeNut', 'peanut']],
  sunflowerButter: ['12040', 'Sunflower seed butter', 'tbsp', 16, []],
  tahini: ['12166', 'Tahini', 'tbsp', 15, ['sesame']],
  pumpkinSeeds: ['12014', 'Pumpkin seeds', 'tbsp', 8.1, []],
  hempSeeds: ['12012', 'Hemp seeds', 'tbsp', 10, []],
  chiaSeeds: ['12006', 'Chia seeds', 'tbsp', 12, []],
  sesameSeeds: ['12023', 'Sesame seeds', 'tsp', 3, ['sesame']],
  raisins: ['09298', 'Raisins', 'tbsp', 9.1, [], 'dried fruit'],
  dates: ['09421', 'Medjool dates', 'whole', 24, [], 'dried fruit'],
});

export const PANTRY = defineIngredients('pantry', {
  oliveOil: ['04053', 'Olive oil', 'tsp', 4.5, []],
  canolaOil: ['04582', 'Canola oil', 'tsp', 4.5, []],
  sesameOil: ['04058', 'Toasted sesame oil', 'tsp', 4.5, ['sesame']],
  soySauce: ['16123', 'Soy sauce', 'tbsp', 16, ['soy', 'gluten']],
  tamari: ['16124', 'Tamari, gluten-free', 'tbsp', 18, ['soy']],
  fishSauce: ['06179', 'Fish sauce', 'tsp', 6, ['fish', 'shellfish', 'gluten']],
  vinegar: ['02068', 'Red wine vinegar', 'tsp', 5, []],
  balsamic: ['02069', 'Balsamic vinegar', 'tsp', 5.3, []],
  mustard: ['02046', 'Mustard', 'tsp', 5, ['gluten']],
  mayonnaise: ['04025', 'Mayonnaise', 'tbsp', 13.8, ['egg', 'soy'], 'mayo'],
  pesto: [
    '06626',
    'Basil pesto',
    'tbsp',
    15.8,
    ['dairy', 'rennet', 'egg', 'treeNut', 'peanut', 'soy'],
    'garlic cheese',
  ],
  honey: ['19296', 'Honey', 'tsp', 7, ['honey']],
  mapleSyrup: ['19353', 'Maple syrup', 'tsp', 6.7, []],
  cocoa: ['19165', 'Cocoa powder', 'tbsp', 5.4, [], 'chocolate'],
  darkChocolate: [
    '19904',
    'Dark chocolate',
    'oz',
    28.35,
    ['dairy', 'soy', 'treeNut', 'peanut', 'gluten'],
  ],
  whey: ['14066', 'Whey protein powder', 'scoop', 32, ['dairy', 'soy']],
  soyProtein: ['14067', 'Soy protein powder', 'scoop', 45, ['soy']],
  bakingPowder: ['18369', 'Baking powder', 'tsp', 4.6, ['gluten']],
});

export const SPICES = defineIngredients('spices', {
  cinnamon: ['02010', 'Cinnamon', 'tsp', 2.6, []],
  cumin: ['02014', 'Cumin', 'tsp', 2.1, []],
  paprika: ['02028', 'Smoked paprika', 'tsp', 2.3, [], 'nightshade'],
  chiliPowder: ['02009', 'Chili powder', 'tsp', 2.7, [], 'spicy chilli nightshade'],
  chiliFlakes: ['02031', 'Chili flakes', 'tsp', 1.8, [], 'spicy chilli nightshade'],
  curryPowder: ['02015', 'Curry powder, spices only', 'tsp', 2, [], 'spicy nightshade'],
  turmeric: ['02043', 'Turmeric', 'tsp', 3, []],
  oregano: ['02027', 'Oregano', 'tsp', 1, []],
  thyme: ['02042', 'Thyme', 'tsp', 1, []],
});
