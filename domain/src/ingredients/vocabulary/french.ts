/** Common words of French food labels. */
export const FRENCH_WORDS = `
abricot acide acidifiant ail amande amarante amidon ananas antioxydant arachide aromate arôme artificiel
avec avoine banane betterave beurre biologique blanc blanche blé bœuf cacao café calcium canne
cannelle canola caramel carotte céleri cerise champignon chocolat citrique citron coco colza
concentré conservateur contenir contient crème de dextrose eau écrémé édulcorant émulsifiant
enrichie entier épaississant épice épinard extrait farine fécule ferment feuille fève frais fraise
framboise fromage fructose fruit fumé gélatine gingembre glucose gluten gomme graine graisse gras
haricot huile ingrédient jambon jaune jus lactique lactose lait lécithine légume lentille levure
maïs malt mandarine miel modifié moutarde naturel noir noisette noix œuf oignon olive orange orge
palme pasteurisé pâte persil peut piment poire pois poisson poivre poivron pomme porc poudre poulet
présure protéine purée racine raisin riz rouge safran sarrasin saumon séché seigle sel semoule
sésame sirop sodium soja soya stabilisant sucre terre thé thon tomate tournesol vanille végétal
végétale vert viande vierge vin vinaigre vitamine
`;
