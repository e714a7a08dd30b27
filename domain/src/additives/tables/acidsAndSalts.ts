export const ACIDITY_REGULATORS = `
260 | Acetic acid | acide acétique
261 | Potassium acetate | potassium diacetate
262 | Sodium acetates | sodium diacetate; acétate de sodium; diacétate de sodium
263 | Calcium acetate
264 | Ammonium acetate
270 | Lactic acid | acide lactique
296 | Malic acid | acide malique
297 | Fumaric acid | acide fumarique
325 | Sodium lactate | lactate de sodium
326 | Potassium lactate | lactate de potassium
327 | Calcium lactate | lactate de calcium
328 | Ammonium lactate
330 | Citric acid | acide citrique
331 | Sodium citrates | monosodium citrate; disodium citrate; trisodium citrate; citrate de sodium; citrate trisodique
332 | Potassium citrates | monopotassium citrate; tripotassium citrate; citrate de potassium
333 | Calcium citrates | tricalcium citrate; citrate de calcium
334 | Tartaric acid | acide tartrique
335 | Sodium tartrates
336 | Potassium tartrates | cream of tartar; potassium bitartrate; potassium acid tartrate; monopotassium tartrate; crème de tartre
337 | Sodium potassium tartrate | potassium sodium tartrate
338 | Phosphoric acid | orthophosphoric acid; acide phosphorique
339 | Sodium phosphates | monosodium phosphate; disodium phosphate; trisodium phosphate; phosphate de sodium; phosphate disodique
340 | Potassium phosphates | monopotassium phosphate; dipotassium phosphate; dipotassium orthophosphate; tripotassium phosphate; phosphate de potassium; phosphate dipotassique
342 | Ammonium phosphates | diammonium phosphate; monoammonium phosphate
343 | Magnesium phosphates | dimagnesium phosphate; trimagnesium phosphate
350 | Sodium malates | sodium hydrogen malate
351 | Potassium malate
352 | Calcium malates
353 | Metatartaric acid
354 | Calcium tartrate
355 | Adipic acid | acide adipique
356 | Sodium adipate
357 | Potassium adipate
363 | Succinic acid
365 | Sodium fumarate
380 | Triammonium citrate
501 | Potassium carbonates | potassium bicarbonate; potassium hydrogen carbonate; carbonate de potassium
507 | Hydrochloric acid
513 | Sulfuric acid
514 | Sodium sulfates | sodium acid sulfate; sodium bisulfate
515 | Potassium sulfates
524 | Sodium hydroxide | lye; caustic soda; hydroxyde de sodium
525 | Potassium hydroxide
526 | Calcium hydroxide | hydrated lime; slaked lime; hydroxyde de calcium
527 | Ammonium hydroxide
528 | Magnesium hydroxide
529 | Calcium oxide
574 | Gluconic acid
575 | Glucono delta-lactone | gluconolactone
576 | Sodium gluconate
577 | Potassium gluconate
`;

export const RAISING_AGENTS = `
341 | Calcium phosphates | monocalcium phosphate; dicalcium phosphate; tricalcium phosphate; calcium acid phosphate; phosphate de calcium; phosphate monocalcique; phosphate tricalcique
450 | Diphosphates | sodium acid pyrophosphate; disodium diphosphate; disodium pyrophosphate; disodium dihydrogen pyrophosphate; sodium pyrophosphate; tetrasodium pyrophosphate; potassium pyrophosphate; tetrapotassium pyrophosphate; calcium acid pyrophosphate; pyrophosphate acide de sodium
500 | Sodium carbonates | sodium bicarbonate; baking soda; bicarbonate of soda; sodium hydrogen carbonate; sodium sesquicarbonate; bicarbonate de sodium; bicarbonate de soude; carbonate de sodium; carbonate acide de sodium
503 | Ammonium carbonates | ammonium bicarbonate; ammonium hydrogen carbonate; bicarbonate d'ammonium; carbonate d'ammonium
541 | Sodium aluminum phosphate
521 | Sodium aluminum sulfate | aluminum sodium sulfate
`;
