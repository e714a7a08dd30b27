/** Each line names the ingredients that end in its first phrase: `oil: palm, soy` is two oils. */
export const COMPOUND_INGREDIENTS = `
acid: ascorbic, citric, folic, lactic, malic, pantothenic
agent: anticaking, firming, flour treatment, gelling, glazing, leavening, raising
agents: anticaking, flour treatment, gelling, glazing, leavening, raising
beans: black, cocoa, coffee, garbanzo, green, kidney, navy, pinto, soy, soya, vanilla
bran: corn, oat, rice, wheat
broth: beef, chicken, vegetable
butter: almond, clarified, cocoa, peanut, shea, unsalted
caseinate: calcium, sodium
cheese: blue, cheddar, cream, monterey jack, mozzarella, parmesan, ricotta, romano
chloride: calcium, choline, magnesium, potassium, sodium
chocolate: dark, milk, semisweet, unsweetened, white
color: annatto, artificial, caramel, natural
concentrate: apple juice, grape juice, juice, lemon juice, lime juice, milk protein, orange juice, pineapple juice, soy protein, tomato, whey protein
cream: heavy, pasteurized, sour
culture: bacterial, cheese, starter
cultures: active, bacterial, cheese, live
enhancer: flavor, flavour
enhancers: flavor, flavour
extract: annatto, barley malt, malt, paprika, rosemary, spice, stevia leaf, tea, turmeric, vanilla, yeast
fat: beef, chicken, milk, palm, pork, vegetable
fiber: chicory root, corn, oat
flavor: artificial, natural, natural and artificial, natural smoke, natural vanilla, smoke, vanilla
flavoring: artificial, natural, smoke
flavors: artificial, natural, natural and artificial
flavour: artificial, natural
flavouring: artificial, natural, vanilla
flour: barley, brown rice, corn, durum wheat, enriched, enriched wheat, gram, maize, malted barley, millet, mustard, oat, potato, rice, rye, soy, soya, tapioca, wheat, whole wheat, yellow corn
garlic: dehydrated, dried, granulated, roasted
gum: acacia, carob bean, cellulose, gellan, guar, locust bean, xanthan
isolate: milk protein, pea protein, soy protein, whey protein
juice: apple, beet, cane, carrot, fruit, grape, lemon, lime, orange, pineapple, tomato, vegetable
lecithin: soy, soya, sunflower
meal: corn, rice
milk: coconut, condensed, cultured, evaporated, nonfat, nonfat dry, pasteurized, skim, skimmed, whole
oats: rolled, whole grain
oil: canola, coconut, corn, cottonseed, extra virgin olive, lemon, olive, palm, palm kernel, palmolein, peanut, peppermint, rapeseed, rice bran, safflower, sesame, soy, soybean, sunflower, vegetable
onion: dehydrated, dried, green
paste: sesame, tomato
pepper: bell, black, cayenne, chili, red, white
peppers: bell, chili, jalapeno, red
powder: baking, beet, buttermilk, celery, chili, chilli, cocoa, egg, garlic, ginger, milk, mustard, onion, skim milk, skimmed milk, tomato, whey, whole milk
protein: corn, hydrolyzed corn, hydrolyzed soy, isolated soy, milk, pea, soy, vegetable, wheat, whey
puree: apple, garlic, ginger, strawberry, tomato
regulator: acidity
regulators: acidity
salt: iodised, iodized, kosher, sea
sauce: fish, soy, tomato
seeds: chia, flax, mustard, poppy, pumpkin, sesame, sunflower
solids: cocoa, corn syrup, milk
starch: corn, maize, modified, modified corn, modified food, modified maize, potato, rice, tapioca, wheat
stock: beef, chicken
sugar: brown, cane, coconut, invert, powdered, raw
syrup: brown rice, corn, fructose, glucose, high fructose corn, malt, maple, sugar, tapioca
vinegar: apple cider, balsamic, cider, distilled, malt, red wine, rice, spirit, white, wine
water: carbonated, filtered, purified
`;

export const OTHER_INGREDIENTS = `
almonds, baking soda, butter, buttermilk, calcium carbonate, calcium pantothenate,
chocolate chips, chocolate liquor, cinnamon, cocoa, cocoa mass, cocoa processed with alkali,
cornstarch, cream, cream of tartar, dextrose, dough conditioner, durum wheat semolina,
egg whites, egg yolks, eggs, enzymes, ferric orthophosphate, ferrous sulfate,
flavouring substances, fruit pectin, garlic, gelatin, honey, iron, lactic acid starter culture,
lactose, maltodextrin, milk, modified cornstarch, molasses, niacin, onions, paprika, peanuts,
potassium iodide, pyridoxine hydrochloride, reduced iron, riboflavin, salt, spices, sugar,
thiamin, thiamin mononitrate, thiamine mononitrate, tomatoes, vegetable shortening, vinegar,
vital wheat gluten, vitamin a palmitate, water, wheat gluten, whey, whole eggs, yeast, zinc oxide
`;

/** Words that describe what follows them, and next to never end an ingredient. */
export const MODIFIERS = `
  acetic acidity alpha ammonium anticaking artificial ascorbic autolyzed baking carbonated citric
  condensed cultured defatted dehydrated dipotassium disodium distilled durum edible enriched
  evaporated expeller fatty ferric ferrous filtered folic fractionated fully fumaric granulated
  hydrolysed hydrolyzed including invert iodised iodized isolated lactic locust malic malted
  mechanically mixed modified monocalcium monosodium nonfat partially phosphoric powdered raising
  reduced refined rolled silicon skim skimmed sorbic tartaric textured titanium tricalcium
  unbleached unsweetened vital whole
`;
