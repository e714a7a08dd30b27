/** Words of ingredient lists that neither the USDA food names nor the catalog has. */
export const INGREDIENT_WORDS = `
  a acetyl acidifier acidify acidifying acidophilus acidulant additive aid ajwain alanine albumen
  albumin ale algal alkalized all allulose almondmilk aluminate aluminium amchur amylase an and
  aniseed anticaking apo applewood arginine aroma aromatic aronia as asafoetida aspergillus atta
  aubergine autolysed autolyzed b bacillus bajra bar bay belgian bergamot betaine bha bht
  bifidobacteria bifidobacterium bifidum bifidus binder bisglycinate bisulphite bittersweet
  blackstrap bonito borlotti bourbon brandy brewers bulgaricus bulking bun buttercream butteroil
  button bvo c cajun caking camomile cannellini capsicum caramelised caramelized carboxymethyl
  carefully carnitine carom case casei cashewnut casing caster cent chana chargrilled chelate
  chillies chilly choc choline chutney chymosin citrulline clarified class cmc coagulans cod
  coenzyme coloring colour coloured colouring comminuted compote compound condiment cotton
  courgette cow crawfish crystal crystallised crystallized cup curing cut cyanocobalamin d dal
  deactivated degerminated deionized demerara demineralised demineralized derivative derived desi
  dha dhal di dibasic diester dijon distillate dl docosahexaenoic dressed dry dye e each eel egg
  elemental emmental emulsified emulsifying emulsion enrichment epa equivalent ergocalciferol
  ethanol ethoxylated expeller extractive fair fairtrade farro fat fcf fd fig firming five fl
  flavour flavoured flavouring florets following for foxtail freshness fructooligosaccharide g
  galangal ganache garam gas gel gelatine gelling gherkin gin glazing glucosamine glucoside
  glucuronolactone glutamine glyceride glycinate glycoside gmo gorgonzola groundnut guajillo gum
  habanero ham haricot hcl help hickory himalayan hing histidine homogenised homogenized hop hot
  humectant hydrolysed ice identical ii iii illipe improved improver in inactive infused infusion
  inhibitor inositol ins instantized invert inverted iodine iodised isolated isoleucine isomalto
  isomaltulose iu iv jaggery jam jasmine jeera jowar juniper k kaffir kalamata ketchup khoa
  kibbled koji kokum kombucha l lactase lactis lactococcus lake lavender lipase lipolyzed
  liquorice longum lovage low lychee lye lysine maida maintain maltose manganese marinade
  marinated mascarpone masoor max maximum may mcg mct menaquinone metabisulphite methi methionine
  methylcobalamin mg micellar microbial micronized mid milled min mincemeat minimum mirin mix
  mizuna ml mold mollusc molybdate molybdenum monk monobasic monoester monoglyceride
  monohydrochloride mononitrate moong more morsel msg muesli muscovado mycoprotein nature
  niacinamide nib nibbed nicotinamide nicotinic nigella no non nonpareils not nut nutritive oat
  oatmilk occurring of oil olein oligofructose oligosaccharide on one or oxidised oz palmolein
  panax paneer panko pantothenate paracasei passata passionfruit pasteurised pea pecorino
  pectinase penicillium pentasodium pepitas percent permeate permitted phenylalanine
  phylloquinone phytonadione picked picolinate pie plantarum poblano pod polyphosphate popping
  porcini pre prebiotic prebrowned pregelatinized premix preparation present preserve prevent
  promote proportions prosciutto protease protect pyridoxine quinine ragi raising rava raw reb
  reconstitute red redcurrant regulating resistant responsibly retain retard retention retinyl
  rhamnosus rib ripened rock roe rooibos rosehip rum rye s sal savoury sea seafood selenate
  selenite separation sequestrant shea shelled sherry silico silicone smoky soluble source
  sourced soured soy soyabean sprinkles stabiliser stabilising stabilize stabilizing stearin
  steel stoneground streptococcus substance sugarcane suji sulphate sulphite sulphur sumac sun
  sundried supersweet supplementary sustainable swede sweetcream sweetening synthetic tartness
  taurine tbsp tea texture textured theanine thermophilus thiamine thickened thickening threonine
  to tocopheryl toor torula trade treacle treated trehalose tri tribasic triglyceride tryptophan
  tsp two tyrosine ultrafiltered uncured unfiltered unhulled unpasteurised unpasteurized
  unrefined unsulphured urad valine vanillin varying vine vit vitamine wax wheatflour wheatgerm
  wheatgrass whiteness wholewheat xylanase yam yuzu zest
`;
