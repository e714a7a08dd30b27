export const ANTI_CAKING_AGENTS = `
381 | Ferric ammonium citrate
470b 572 | Magnesium stearate | magnesium salts of fatty acids; stéarate de magnésium
504 | Magnesium carbonates | carbonate de magnésium
530 | *Magnesium oxide | magnesium oxide agent
535 | Sodium ferrocyanide | yellow prussiate of soda
536 | Potassium ferrocyanide
538 | Calcium ferrocyanide
542 | Bone phosphate
551 | Silicon dioxide | silica; dioxyde de silicium; bioxyde de silicium
552 | Calcium silicate | silicate de calcium
553a 553 | Magnesium silicate | magnesium trisilicate
553b | Talc
554 | Sodium aluminosilicate | sodium silicoaluminate; sodium aluminum silicate
555 | Potassium aluminum silicate
556 | Calcium aluminum silicate
558 | Bentonite
559 | Aluminum silicate | kaolin
570 | Stearic acid | acide stéarique
`;

export const ANTI_FOAMING_AGENTS = `
900 900a | Dimethylpolysiloxane | polydimethylsiloxane; dimethicone
`;

export const CARRIERS = `
1503 | *Castor oil | castor oil agent
1505 | Triethyl citrate
1517 | Glyceryl diacetate | diacetin
1518 | Triacetin | glyceryl triacetate
1519 | Benzyl alcohol
1521 | Polyethylene glycol | macrogol
`;

export const ENZYMES = `
1100 | Amylases
1101 | Proteases | papain; bromelain; ficin
1102 | Glucose oxidase
1103 | Invertase
1104 | Lipases
`;

export const FLOUR_TREATMENT_AGENTS = `
510 | Ammonium chloride
517 | Ammonium sulfate
916 | Calcium iodate
917 | Potassium iodate
920 | L-cysteine | cysteine hydrochloride
923 | Ammonium persulfate
924a 924 | Potassium bromate
924b | Calcium bromate
925 | Chlorine
926 | Chlorine dioxide
927a | Azodicarbonamide
927b | Carbamide | urea
928 | Benzoyl peroxide
929 | Acetone peroxide
930 | Calcium peroxide
`;

export const GASES = `
290 | Carbon dioxide | dioxyde de carbone; gaz carbonique
938 | Argon
939 | Helium
941 | Nitrogen | azote
942 | Nitrous oxide | protoxyde d'azote
943a | Butane
943b | Isobutane
944 | *Propane | propane propellant
948 | *Oxygen | oxygen gas
949 | *Hydrogen | hydrogen gas
`;

export const GLAZING_AGENTS = `
901 | Beeswax | bees wax; cire d'abeille
902 | Candelilla wax | candelilla
903 | Carnauba wax | carnauba; carnuba wax
904 | Shellac | confectioner's glaze; lac resin; resinous glaze; gomme laque
905a | Mineral oil | huile minérale
905b | Petrolatum | petroleum jelly
905 905c | Microcrystalline wax | paraffin wax
907 | Hydrogenated poly-1-decene
908 | Rice bran wax
913 | *Lanolin | lanolin agent
914 | Oxidized polyethylene wax
1203 | Polyvinyl alcohol
1205 | Basic methacrylate copolymer
`;
