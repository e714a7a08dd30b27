/** Words of ingredient lists that neither the USDA food names nor the additive catalog has. */
export const INGREDIENT_WORDS = `
  a acidifier acidifying acidophilus acidulant aid ajwain alanine albumen albumin ale algal
  alkalized all allulose almondmilk aluminium amchur amylase an and aniseed anticaking apo
  arginine aroma aronia as asafoetida atta autolyzed b bacillus bajra bar bay betaine bha bht
  bifidobacterium bifidus bisglycinate bisulphite bittersweet bonito bourbon bulgaricus bulking
  bun butteroil bvo c cajun caking capsicum caramelised caramelized carnitine carom casei
  cashewnut casing chana chelate chillies chilly choline chymosin citrulline cmc coagulans cod
  coenzyme coloring colour coloured colouring comminuted condiment cow crystallised cup cut
  cyanocobalamin d dal deactivated degerminated demerara demineralised demineralized derivative
  derived desi dha dhal di diester dijon distillate dl docosahexaenoic dry dye e each eel egg
  emulsifying enrichment epa ergocalciferol ethoxylated expeller extractive fair fat fcf fd fig
  firming fl flavour flavoured flavouring following for foxtail freshness fructooligosaccharide g
  galangal garam gas gel gelatine gelling gin glazing glucosamine glucuronolactone glutamine
  glyceride glycinate glycoside gmo groundnut guajillo gum habanero ham hcl help hickory himalayan
  hing histidine homogenised homogenized hop hot humectant hydrolysed ice identical ii iii illipe
  improver in inactive infusion inhibitor inositol ins instantized invert inverted iodine iodised
  isolated isoleucine isomaltulose iu iv jaggery jeera jowar k kaffir khoa koji kokum l lactase
  lactis lake lipase lipolyzed liquorice low lye lysine maida maintain maltose manganese marinated
  masoor mcg mct menaquinone metabisulphite methi methionine methylcobalamin mg microbial
  micronized milled mirin mix mizuna ml mold molybdate molybdenum monk monoester monoglyceride
  mononitrate moong msg muscovado nature niacinamide nib nicotinamide nicotinic nigella no non not
  nut nutritive oat oatmilk occurring of oil olein oligofructose oligosaccharide on one or
  oxidised oz palmolein panax paneer panko pantothenate paracasei pasteurised pea pecorino
  pectinase penicillium percent permeate phenylalanine phylloquinone phytonadione picolinate pie
  plantarum poblano pod polyphosphate pre prebiotic pregelatinized preserve prevent promote
  proportions protease protect pyridoxine ragi raising rava raw reb red regulating retain retard
  retention retinyl rhamnosus rib ripened roe rooibos rum rye s sal savoury sea selenate selenite
  separation sequestrant shea shelled sherry soluble source soy sprinkles stabiliser stabilising
  stabilize stabilizing stearin steel streptococcus substance suji sulphate sulphite sulphur sumac
  sun sundried sweetcream sweetening tartness taurine tbsp tea texture textured theanine
  thermophilus thiamine thickening threonine to tocopheryl toor torula trade treacle treated
  trehalose tri triglyceride tryptophan tsp two tyrosine uncured unhulled unpasteurised unrefined
  urad valine vanillin varying vine vit wax whiteness wholewheat xylanase yam yuzu
`;
