export const FLAVOR_ENHANCERS = `
364 | Disodium succinate | sodium succinate
620 | *Glutamic acid | glutamic acid enhancer
621 | Monosodium glutamate | msg; sodium glutamate; glutamate monosodique; glutamate de sodium
622 | Monopotassium glutamate
623 | Calcium glutamate | calcium diglutamate
624 | Monoammonium glutamate
625 | Magnesium glutamate | magnesium diglutamate
626 | Guanylic acid
627 | Disodium guanylate | guanylate
628 | Dipotassium guanylate
629 | Calcium guanylate
630 | Inosinic acid
631 | Disodium inosinate | inosinate
632 | Dipotassium inosinate
633 | Calcium inosinate
634 | Calcium 5'-ribonucleotides
635 | Disodium 5'-ribonucleotides | ribonucleotides
636 | Maltol
637 | Ethyl maltol
640 | *Glycine | glycine enhancer
641 | *L-leucine | leucine enhancer
650 | Zinc acetate
`;

export const SWEETENERS = `
420 | Sorbitol
421 | Mannitol
950 | Acesulfame potassium | acesulfame k; acesulfame; ace-k
951 | Aspartame
952 | Cyclamates | cyclamic acid
953 | Isomalt
954 | Saccharin | saccharine
955 | Sucralose
956 | Alitame
957 | Thaumatin
958 | Glycyrrhizin
959 | Neohesperidin dihydrochalcone | neohesperidine dc
960 960a 960b 960c 960d | Steviol glycosides | stevia; stevia extract; stevia leaf extract; rebaudioside; reb a; reb m; glycosides de stéviol
961 | Neotame
962 | Aspartame-acesulfame salt | salt of aspartame-acesulfame
964 | Polyglycitol syrup | hydrogenated starch hydrolysate
965 | Maltitol
966 | Lactitol
967 | Xylitol
968 | Erythritol
969 | Advantame
`;
