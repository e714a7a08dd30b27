/** Words of ingredient lists that neither the USDA food names nor the additive catalog has. */
export const INGREDIENT_WORDS = `
  a acidifier acidify acidifying acidophilus acidulant aid ajwain alanine albumen albumin ale
  algal alkalized all allulose almondmilk aluminate aluminium amchur amylase an and aniseed
  anticaking apo applewood arginine aroma aronia as asafoetida atta autolyzed b bacillus bajra bar
  bay betaine bha bht bifidobacteria bifidobacterium bifidus bisglycinate bisulphite bittersweet
  bonito bourbon bulgaricus bulking bun butteroil button bvo c cajun caking camomile capsicum
  caramelised caramelized carboxymethyl carefully carnitine carom case casei cashewnut casing cent
  chana chelate chillies chilly choline chymosin citrulline class cmc coagulans cod coenzyme
  coloring colour coloured colouring comminuted condiment cotton cow crawfish crystallised cup cut
  cyanocobalamin d dal deactivated degerminated demerara demineralised demineralized derivative
  derived desi dha dhal di dibasic diester dijon distillate dl docosahexaenoic dressed dry dye e
  each eel egg emulsified emulsifying enrichment epa equivalent ergocalciferol ethoxylated
  expeller extractive fair fairtrade fat fcf fd fig firming five fl flavour flavoured flavouring
  following for foxtail freshness fructooligosaccharide g galangal garam gas gel gelatine gelling
  gin glazing glucosamine glucoside glucuronolactone glutamine glyceride glycinate glycoside gmo
  groundnut guajillo gum habanero ham hcl help hickory himalayan hing histidine homogenised
  homogenized hop hot humectant hydrolysed ice identical ii iii illipe improved improver in
  inactive infusion inhibitor inositol ins instantized invert inverted iodine iodised isolated
  isoleucine isomalto isomaltulose iu iv jaggery jam jeera jowar k kaffir khoa koji kokum l
  lactase lactis lake lipase lipolyzed liquorice low lye lysine maida maintain maltose manganese
  marinated masoor max maximum may mcg mct menaquinone metabisulphite methi methionine
  methylcobalamin mg microbial micronized mid milled min mincemeat minimum mirin mix mizuna ml
  mold molybdate molybdenum monk monobasic monoester monoglyceride monohydrochloride mononitrate
  moong more morsel msg muscovado nature niacinamide nib nicotinamide nicotinic nigella no non not
  nut nutritive oat oatmilk occurring of oil olein oligofructose oligosaccharide on one or
  oxidised oz palmolein panax paneer panko pantothenate paracasei passionfruit pasteurised pea
  pecorino pectinase penicillium percent permeate permitted phenylalanine phylloquinone
  phytonadione picked picolinate pie plantarum poblano pod polyphosphate popping pre prebiotic
  prebrowned pregelatinized preparation present preserve prevent promote proportions protease
  protect pyridoxine ragi raising rava raw reb reconstitute red regulating responsibly retain
  retard retention retinyl rhamnosus rib ripened roe rooibos rum rye s sal savoury sea seafood
  selenate selenite separation sequestrant shea shelled sherry silico silicone soluble source
  sourced soy soyabean sprinkles stabiliser stabilising stabilize stabilizing stearin steel
  stoneground streptococcus substance sugarcane suji sulphate sulphite sulphur sumac sun sundried
  supersweet sustainable sweetcream sweetening synthetic tartness taurine tbsp tea texture
  textured theanine thermophilus thiamine thickening threonine to tocopheryl toor torula trade
  treacle treated trehalose tri tribasic triglyceride tryptophan tsp two tyrosine ultrafiltered
  uncured unhulled unpasteurised unrefined urad valine vanillin varying vine vit vitamine wax
  wheatgrass whiteness wholewheat xylanase yam yuzu
`;
