export const PRESERVATIVES = `
200 | Sorbic acid | acide sorbique
201 | Sodium sorbate
202 | Potassium sorbate | sorbate de potassium
203 | Calcium sorbate
210 | Benzoic acid | acide benzoïque
211 | Sodium benzoate | benzoate of soda; benzoate de sodium
212 | Potassium benzoate | benzoate de potassium
213 | Calcium benzoate
214 215 | Ethylparaben | ethyl p-hydroxybenzoate
216 217 | Propylparaben | propyl p-hydroxybenzoate
218 219 | Methylparaben | methyl p-hydroxybenzoate
220 | Sulfur dioxide | sulfiting agents; sulfites preservative; anhydride sulfureux; dioxyde de soufre
221 | Sodium sulfite | sulfite de sodium
222 | Sodium bisulfite | sodium hydrogen sulfite; bisulfite de sodium
223 | Sodium metabisulfite | métabisulfite de sodium; disulfite de sodium
224 | Potassium metabisulfite | métabisulfite de potassium; disulfite de potassium
225 | Potassium sulfite
226 | Calcium sulfite
227 | Calcium bisulfite | calcium hydrogen sulfite
228 | Potassium bisulfite | potassium hydrogen sulfite
231 232 | Orthophenyl phenol
234 | Nisin | nisine
235 | Natamycin | pimaricin; natamycine
239 | Hexamethylene tetramine
242 | Dimethyl dicarbonate
243 | Ethyl lauroyl arginate | lauric arginate
249 | Potassium nitrite | nitrite de potassium
250 | Sodium nitrite | nitrite de sodium
251 | Sodium nitrate | nitrate de sodium
252 | Potassium nitrate | saltpeter; nitrate de potassium
280 | Propionic acid
281 | Sodium propionate | propionate de sodium
282 | Calcium propionate | propionate de calcium
283 | Potassium propionate
284 | Boric acid
285 | Sodium tetraborate | borax
1105 | Lysozyme
`;

export const ANTIOXIDANTS = `
300 | *Ascorbic acid | ascorbic acid antioxidant; ascorbic acid preservative; ascorbic acid agent; ascorbic acid conditioner; ascorbic acid regulator; antioxidant ascorbic acid; acide ascorbique antioxydant
301 | Sodium ascorbate | ascorbate de sodium
302 | Calcium ascorbate | ascorbate de calcium
304 | Ascorbyl palmitate | fatty acid esters of ascorbic acid; palmitate d'ascorbyle
305 | Ascorbyl stearate
306 307b | Tocopherols | mixed tocopherols; tocopherol-rich extract
307 307a 307c | Alpha-tocopherol
308 | Gamma-tocopherol
309 | Delta-tocopherol
310 | Propyl gallate | gallate de propyle
311 | Octyl gallate
312 | Dodecyl gallate
314 | Guaiac resin
315 | Erythorbic acid | isoascorbic acid
316 | Sodium erythorbate | sodium isoascorbate; érythorbate de sodium
319 | TBHQ | tertiary butylhydroquinone; tert-butylhydroquinone; butylhydroquinone; bhqt
320 | BHA | butylated hydroxyanisole; hydroxyanisole butylé
321 | BHT | butylated hydroxytoluene; hydroxytoluène butylé
324 | Ethoxyquin
384 | Isopropyl citrate
385 | Calcium disodium EDTA | edta; calcium disodium ethylenediaminetetraacetate
386 | Disodium EDTA
388 | Thiodipropionic acid
392 | *Rosemary extract | rosemary extract antioxidant; rosemary extract preservative; extracts of rosemary antioxidant; extrait de romarin antioxydant
512 | Stannous chloride
586 | 4-Hexylresorcinol
`;
