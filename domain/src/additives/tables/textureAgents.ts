export const THICKENERS = `
400 | Alginic acid
401 | Sodium alginate | algin; alginate de sodium
402 | Potassium alginate
403 | Ammonium alginate
404 | Calcium alginate
405 | Propylene glycol alginate
406 | Agar | agar-agar
407 | Carrageenan | carrageenin; carageenan; carragenan; carraghénane; carraghénine
407a | Processed eucheuma seaweed
409 | Arabinogalactan
410 | Locust bean gum | carob bean gum; carob gum; locust bean; carob bean; gomme de caroube; farine de graines de caroube
412 | Guar gum | guar; gomme de guar
413 | Tragacanth | gomme adragante
414 | Gum arabic | acacia gum; gum acacia; arabic gum; gomme arabique; gomme d'acacia
415 | Xanthan gum | xanthan; xantham gum; xanthane
416 | Karaya gum | karaya
417 | Tara gum | gomme tara
418 | Gellan gum | gellan; gellane
419 | Gum ghatti
424 | Curdlan
425 | Konjac gum | konjac glucomannan; konjac flour
426 | Soybean hemicellulose
427 | Cassia gum
440 440a | Pectins | pectine
460 | Cellulose | microcrystalline cellulose; powdered cellulose; cellulose gel
461 | Methylcellulose | modified cellulose
462 | Ethyl cellulose
463 | Hydroxypropyl cellulose
464 | Hydroxypropyl methylcellulose | hypromellose; hpmc
465 | Methyl ethyl cellulose
466 | Cellulose gum | carboxymethylcellulose; sodium carboxymethylcellulose; cmc; gomme de cellulose
467 | Ethyl hydroxyethyl cellulose
468 | Croscarmellose sodium | croscarmellose
469 | Hydrolyzed cellulose gum
1200 | Polydextrose
1204 | Pullulan
1400 | Dextrin | dextrine
1401 1402 1403 1404 1405 1410 1412 1413 1414 1420 1422 1440 1442 1450 1451 1452 | Modified starches | modified starch; modified food starch; starch modified; cornstarch modified; modified corn starch; modified maize starch; modified waxy maize starch; modified potato starch; modified tapioca starch; modified wheat starch; modified rice starch; oxidized starch; acetylated starch; distarch phosphate; acetylated distarch adipate; hydroxypropyl starch; starch sodium octenyl succinate; amidon modifié; amidon de maïs modifié; amidon transformé
`;

export const EMULSIFIERS = `
322 | Lecithins | soy lecithin; soya lecithin; sunflower lecithin; rapeseed lecithin; canola lecithin; lécithine
430 431 | Polyoxyethylene stearates
432 | Polysorbate 20
433 | Polysorbate 80
434 | Polysorbate 40
435 | Polysorbate 60
436 | Polysorbate 65
442 | Ammonium phosphatides | ammonium salts of phosphorylated glycerides
443 | Brominated vegetable oil
470a 470 | Salts of fatty acids | calcium stearate; sodium stearate; potassium stearate
471 | Mono- and diglycerides | monoglycerides; diglycerides; glyceryl monostearate; glycerol monostearate; mono- et diglycérides
472a | Acetylated monoglycerides | acetic acid esters of mono- and diglycerides; acetylated mono- and diglycerides
472b | Lactylated monoglycerides | lactic acid esters of mono- and diglycerides
472c | Citric acid esters of mono- and diglycerides | citrem
472d 472f | Tartaric acid esters of mono- and diglycerides
472e | DATEM | diacetyl tartaric acid esters of mono- and diglycerides; diacetyl tartaric acid esters of mono-diglycerides; diacetyl tartaric acid esters of monoglycerides; acetylated tartaric acid esters of mono- and diglycerides; diacetyl tartaric acid esters
473 | Sucrose esters of fatty acids | sucrose esters; sucrose fatty acid esters
474 | Sucroglycerides
475 | Polyglycerol esters of fatty acids | polyglycerol esters
476 | Polyglycerol polyricinoleate | pgpr; polyglycerol esters of interesterified castor oil; polyricinoléate de polyglycérol
477 | Propylene glycol esters of fatty acids | propylene glycol esters; propylene glycol monoesters; propylene glycol monostearate; propylene glycol mono- and diesters; propylene glycol mono fatty acid esters
479b 479 | Thermally oxidized soybean oil
480 | Dioctyl sodium sulfosuccinate
481 | Sodium stearoyl lactylate | sodium stearoyl-2-lactylate; stéaroyl-2-lactylate de sodium
482 | Calcium stearoyl lactylate | calcium stearoyl-2-lactylate
483 | Stearyl tartrate
484 | Stearyl citrate
487 | Sodium lauryl sulfate
491 | Sorbitan monostearate | monostéarate de sorbitane
492 | Sorbitan tristearate
493 | Sorbitan monolaurate
494 | Sorbitan monooleate
495 | Sorbitan monopalmitate
999 | Quillaia extract | quillaia; quillaja
`;

export const STABILIZERS = `
444 | Sucrose acetate isobutyrate
445 | Glycerol ester of wood rosin | ester gum; glycerol ester of rosin; glycerol ester of gum rosin
451 | Triphosphates | sodium tripolyphosphate; tripolyphosphate
452 | Polyphosphates | sodium hexametaphosphate; hexametaphosphate; sodium metaphosphate
457 | Alpha-cyclodextrin
458 | Gamma-cyclodextrin
459 | Beta-cyclodextrin
508 | *Potassium chloride | potassium chloride stabilizer; potassium chloride agent; potassium chloride enhancer
1201 | Polyvinylpyrrolidone | povidone
1202 | Polyvinylpolypyrrolidone | crospovidone
`;

export const FIRMING_AGENTS = `
509 | Calcium chloride | chlorure de calcium
511 | Magnesium chloride | nigari; chlorure de magnésium
516 | Calcium sulfate | gypsum; sulfate de calcium
518 | Magnesium sulfate
520 | Aluminum sulfate
522 | Potassium aluminum sulfate | aluminum potassium sulfate; potassium alum
523 | Ammonium aluminum sulfate | aluminum ammonium sulfate
578 | Calcium gluconate
`;

export const HUMECTANTS = `
422 | Glycerol | glycerin; glycerine
1520 | Propylene glycol
`;
