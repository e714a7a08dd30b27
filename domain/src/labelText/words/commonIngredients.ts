/** Each line names the ingredients that end in its first phrase: `oil: palm, soy` is two oils. */
export const COMPOUND_INGREDIENTS = `
acid: ascorbic, citric, folic, lactic, malic, pantothenic
beans: black, cocoa, coffee, garbanzo, green, kidney, navy, pinto, soy, soya, vanilla
bran: corn, oat, rice, wheat
broth: beef, chicken, vegetable
butter: almond, clarified, cocoa, peanut, shea, unsalted
cheese: blue, cheddar, cream, mozzarella, parmesan, romano
chloride: calcium, choline, magnesium, potassium, sodium
chocolate: dark, milk, semisweet, unsweetened, white
color: annatto, artificial, caramel, natural
concentrate: juice, apple juice, lemon juice, milk protein, soy protein, tomato, whey protein
culture: bacterial, cheese, starter
cultures: active, bacterial, cheese, live
extract: annatto, barley malt, malt, paprika, rosemary, spice, stevia leaf, tea, turmeric, vanilla, yeast
fat: beef, chicken, milk, palm, pork, vegetable
fiber: chicory root, corn, oat
flavor: artificial, natural, natural and artificial, smoke, vanilla
flavors: artificial, natural, natural and artificial
flavour: artificial, natural
flavouring: artificial, natural, vanilla
flour: barley, corn, enriched, enriched wheat, gram, maize, malted barley, millet, oat, rice, rye, soy, soya, wheat, whole wheat
gum: acacia, carob bean, cellulose, gellan, guar, locust bean, xanthan
isolate: milk protein, pea protein, soy protein, whey protein
juice: apple, beet, cane, carrot, fruit, grape, lemon, lime, orange, pineapple, tomato, vegetable
lecithin: soy, soya, sunflower
milk: coconut, condensed, nonfat, nonfat dry, pasteurized, skim, skimmed, whole
oats: rolled, whole grain
oil: canola, coconut, corn, cottonseed, olive, palm, palm kernel, peanut, rapeseed, rice bran, safflower, sesame, soybean, sunflower, vegetable
paste: sesame, tomato
pepper: bell, black, cayenne, chili, red, white
powder: baking, chili, chilli, cocoa, egg, garlic, milk, mustard, onion, skimmed milk, tomato, whey
protein: corn, milk, pea, soy, vegetable, wheat, whey
puree: apple, garlic, ginger, strawberry, tomato
salt: iodised, iodized, kosher, sea
sauce: fish, soy, tomato
seeds: chia, flax, mustard, poppy, pumpkin, sesame, sunflower
solids: cocoa, corn syrup, milk
starch: corn, maize, modified, modified corn, modified food, modified maize, potato, rice, tapioca, wheat
sugar: brown, cane, coconut, invert, powdered, raw
syrup: brown rice, corn, fructose, glucose, high fructose corn, malt, maple, sugar, tapioca
vinegar: apple cider, balsamic, distilled, malt, rice, spirit, white, wine
water: carbonated, filtered, purified
`;

export const OTHER_INGREDIENTS = `
almonds, baking soda, butter, buttermilk, calcium carbonate, chocolate chips, chocolate liquor,
cinnamon, cocoa, cocoa mass, cocoa processed with alkali, cornstarch, cream, cream of tartar,
dextrose, dried garlic, dried onion, egg whites, egg yolks, eggs, enzymes, ferrous sulfate,
flavouring substances, garlic, gelatin, honey, iron, lactic acid starter culture, lactose,
maltodextrin, milk, molasses, niacin, onions, paprika, peanuts, pyridoxine hydrochloride,
raising agent, reduced iron, riboflavin, salt, spices, sugar, thiamin, thiamin mononitrate,
thiamine mononitrate, tomatoes, vinegar, water, wheat gluten, whey, yeast, zinc oxide
`;
