/** Words of ingredient lists that neither the USDA food names nor the additive catalog has. */
export const INGREDIENT_WORDS = `
  a acacia acesulfame acetate acetic acetylated acidifier acidifying acidity acidophilus acidulant
  adipic aged aid ajwain alanine albumen albumin algal alginate alkalized allulose almondmilk alum
  aluminium amchur ammonium amylase an anchovies aniseed anticaking antioxidant apo apocarotenal
  arabic arginine aroma aronia as asafoetida ascorbate ascorbyl ashwagandha atta autolyzed b
  bacillus bacteria bacterial bajra beeswax beetroot benzoate beta betaine bha bht bicarbonate
  bifidobacterium bifidus biotin bisglycinate bisulfite bisulphite bitartrate bittersweet
  blackcurrant bonito bourbon breadcrumb bromelain bulgaricus bulking butteroil c cajun caking
  capsicum capsule caramelised caramelized carbon carbonate carboxymethylcellulose carmine
  carnauba carnitine carom carotenal carotene carrageenan casei casein cashewnut casing cellulose
  chana chelate chilli chillies chilly chlorella cholecalciferol choline chondroitin chromium
  chymosin citric citrulline coagulans coenzyme collagen color coloring colour coloured colouring
  comminuted condiment conditioner copper cornflour cow creatine croscarmellose crystallised
  culture cyanocobalamin cysteine d dal datem deactivated degerminated delta demerara
  demineralised demineralized derivative derived desi dextrin dextrose dha dhal di diacetate
  diacetyl dicalcium diester dihydrogen dijon dimethylpolysiloxane dioxide diphosphate dipotassium
  disodium distillate dl docosahexaenoic e each edta elderberry emulsifier emulsifying enhancer
  enrichment enzyme epa ergocalciferol erythorbate erythorbic erythritol essence ester ethoxylated
  ethyl expeller extractive fair fatty fd ferric ferrous fibre filtered firming flavour flavoured
  flavouring flow folate folic following foxtail freshness fructooligosaccharide fumarate fumaric
  g galangal gallate garam gel gelatine gellan gelling ghee glazing gluconate glucono glucosamine
  glucuronolactone glutamate glutamine glyceride glycerin glycerine glycerol glyceryl glycinate
  glycine glycol glycoside gmo groundnut guajillo guanylate habanero hcl help hexametaphosphate
  hickory himalayan hing histidine homogenised homogenized humectant husk hydrochloride
  hydrolysate hydrolysed hydroxide hypromellose identical ii iii illipe improver in inactive
  infusion ingredient inhibitor inosinate inositol ins instantized interesterified inulin invert
  invertase inverted iodate iodide iodine iodised iodized isobutyrate isolated isoleucine
  isomaltulose iu iv jaggery jeera jowar k kaffir khoa koji kokum konjac l lactase lactate lactic
  lactis lactobacillus lactone lactylate lake leucine licorice lipase lipolyzed liquorice live
  lysine lysozyme maca maida maintain malate malic maltitol maltodextrin maltose manganese
  mannitol marinated masoor mass matcha mcg mct melatonin menaquinone metabisulfite metabisulphite
  methi methionine methyl methylcellulose methylcobalamin mg microbial microcrystalline micronized
  milled mirin mizuna ml modified mold molybdate molybdenum monk mono monocalcium monoester
  monoglyceride monohydrate mononitrate monopotassium monosodium monostearate moong moringa
  muscovado natamycin nature neotame niacinamide nib nicotinamide nicotinic nigella nisin nitrate
  nitrite nitrous no nutritive oatmilk occurring of olein oleoresin oligofructose oligosaccharide
  on or orthophosphate oxide oxidised oz palmitate palmolein panax paneer panko pantothenate
  papain paracasei pasteurised pecorino pectinase penicillium peptide percent permeate peroxide
  pgpr phenylalanine phosphoric phylloquinone phytonadione picolinate plantarum poblano
  polydextrose polyglycerol polyphosphate polysorbate prebiotic pregelatinized preservative
  preserve prevent probiotic promote propellant proportions propyl propylene protease protect
  prussiate psyllium pure purified pyridoxine pyrophosphate ragi raising rava reb rebaudioside
  regulating regulator rennet retain retard retention retinyl rhamnosus riboflavin ripened rooibos
  rosin s sal savoury selenate selenite selenium separation sequestrant shea shellac shelled
  sherry silicate silicoaluminate silicon skimmed softgel soluble sorbate sorbic sorbitan source
  soya spirit sprinkles stabiliser stabilising stabilize stabilizer stabilizing starter stearate
  stearin stearoyl steel steviol streptococcus substance succinic suji sulfite sulfur sulphate
  sulphite sulphur sultana sumac sundried sweetcream sweetening tara tartaric tartness taurine
  tbhq tetrasodium texture textured theanine thermophilus thiamine thickener thickening threonine
  titanium to tocopherol tocopheryl toor torula trade tragacanth treacle treated treatment
  trehalose tricalcium triglyceride tripolyphosphate tripotassium trisodium tristearate tryptophan
  tyrosine unbromated uncured unhulled unpasteurised unrefined urad valine vanillin varying vine
  virgin vit wax whiteness wholegrain wholemeal wholewheat wood xanthan xylanase xylitol yoghurt
  yuzu zinc
`;
