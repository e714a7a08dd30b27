/** Common words of English food and supplement labels. */
export const ENGLISH_WORDS = `
acacia acai acerola acid acidity active added agave aged agent alcohol alfalfa algae alkali allspice
almond aloe amaranth amino ammonium anchovies anchovy and anhydrous anise antioxidant apple apricot
arabica arrowroot artichoke artificial ascorbic ashwagandha asparagus astragalus avocado bacon
bacopa bacteria bacterial baked baking balsamic bamboo banana bark barley basil basmati bay bean
beef beer beet beetroot bell berries berry biloba biotin biscuit bison bitter black blackberries
blackberry blackcurrant blanched blend blue blueberries blueberry bone boneless boswellia bovine
bran brazil bread breadcrumb breast brewed brine broccoli bromide broth brown brownie buckwheat
bulgur butter buttermilk cabbage cacao caffeine cake calcium candied cane canola caper capsule
caramel caraway carbonate carbonated cardamom carob carrot casein cashew cassava cauliflower cayenne
celery cereal chamomile cheddar cheese cherries cherry chestnut chia chicken chickpea chicory chili
chilli chip chive chlorella chloride chocolate cholecalciferol chondroitin chopped chromium cider
cilantro cinnamon citrate citric citrus clam clove coating cocoa coconut cod coffee cold collagen
color concentrate concentrated condensed contain cooked copper cordyceps coriander corn cornflour
cornmeal cornstarch cottonseed cow crab cranberries cranberry cream creatine crushed cucumber
culture cultured cumin cured currant dairy dark date dehydrated dextrose diced dill distilled dough
dried dry duck durum echinacea egg elderberry emulsifier enriched enzyme evaporated extra extract
fat fennel fenugreek fermented fiber fibre fig fillet filling filtered fish flake flavor flavoring
flax flaxseed flour flower folate folic food free fresh from frozen fructose fruit fully garbanzo
garlic gelatin germ ghee ginger ginkgo ginseng glucose gluten goat golden grain grape grapefruit
grass green ground guarana gum haddock ham hazelnut hemp herb herring hibiscus high honey hop
horseradish hulled husk hydrogenated hydrolyzed ingredient inulin iodide iodized iron isolate
jalapeno juice kale kelp kernel kidney lactobacillus lactose lamb lard leaf lean leavening leaves
lecithin leek lemon lentil lettuce licorice lime linseed liquor live liver lobster low maca
macadamia mackerel magnesium maize malt malted maltodextrin mandarin mango mangoes maple marine mass
matcha meal meat melatonin melon milk millet mineral mint mixed modified molasses monohydrate
moringa mushroom mussel mustard natural nectar niacin nonfat noodle nut nutmeg oat oatmeal of oil
olive onion orange oregano organic other oxide oyster palm papaya paprika parsley partially pasta
paste pasteurized pea peach peaches peanut pear pecan peel peeled pepper peppermint peptide pickle
pine pineapple pink pinto pistachio pitted plant plum pollock pomegranate popcorn poppy pork
potassium potato potatoes powder powdered prawn preservative pressed probiotic protein prune
psyllium pulp pumpkin pure puree purified quercetin quinoa radish raisin rapeseed raspberries
raspberry raw red reduced refined reishi rennet rhodiola riboflavin rice roasted rolled root rose
rosemary rye safflower saffron sage salmon salt salted sardine sauce sausage sea seasoning seaweed
seed selenium semolina sesame shallot shrimp skim skimmed sliced smoke smoked soda sodium softgel
solid sorghum sour soy soya soybean sparkling spearmint spelt spice spinach spirit spirulina split
spring sprout squash stabilizer starch starter stock strawberries strawberry sucrose sugar sultana
sunflower sweet sweetcorn sweetened sweetener syrup tahini tamarind tapioca tea teff thiamin
thickener thistle thyme toasted tofu tomato tomatoes trout tuna turkey turmeric unbleached
unbromated unsalted unsweetened valerian vanilla veal vegetable vinegar virgin vitamin walnut water
watermelon wheat whey white whole wholegrain wholemeal wild wine with yeast yellow yoghurt yogurt
yolk zinc zucchini
`;
