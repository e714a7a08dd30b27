/**
 * Common label words of languages that the flagged aliases do not cover. Each list includes the
 * words that its language shares with English or French, so that those favor neither side.
 */
export const OTHER_LANGUAGE_WORDS = {
  spanish: `aceite ácido agua ajo almidón arroz aroma artificial avena azúcar cacao carne cebolla
    chocolate cítrico coco color colorante con conservador conservante contiene dióxido especias
    extra extracto girasol gluten goma grasa harina huevo ingredientes jarabe jugo leche lecitina
    levadura maíz manteca natural oliva polvo queso rojo amarillo sabor saborizante sal sodio soja
    soya suero tartrazina titanio tomate trigo vegetal vinagre zumo`,
  portuguese: `açúcar água amido aroma arroz artificial cacau chocolate com conservador contém
    corante farinha fermento glucose glúten gordura ingredientes lactose leite milho natural óleo
    ovo sal soja tomate trigo vegetal vermelho xarope`,
  italian: `aceto acido acqua amido aroma aromi burro cacao colorante con conservante farina
    frumento girasole grano ingredienti latte lievito mais naturale nocciole olio oliva pasta
    polvere pomodoro pomodori riso sale sciroppo semola uova zucchero`,
  german: `aroma aus butter dextrose eier emulgator essig farbstoff fructose gelatine gewürze glucose
    glukosesirup gluten haferflocken hefe kakao kakaobutter kakaomasse konservierungsstoff
    lecithin lecithine magermilchpulver mais maltodextrin mehl milch mit natürliches palmöl paprika
    rapsöl sahne salz säuerungsmittel soja sonnenblumenöl speisesalz stärke titandioxid tomaten und
    vanille vitamin vollmilchpulver wasser weizenmehl zucker zutaten zwiebeln`,
  dutch: `aroma azijn bevat bloem boter cacao dextrose emulgator fructose gelatine gist glucose
    glucosestroop gluten ingrediënten kleurstof kruiden lactose mais melk met olie paprika soja
    suiker tarwebloem van vanille voedingszuur water zetmeel zonnebloemolie zout`,
  nordic: `arom aroma farvestof fargestoff färgämne gluten gær hvedemel hvetemel ingredienser jäst
    kakao maltodextrin mælk melk mjölk och olie olja olje paprika rapsolja salt smør socker stivelse
    sukker vand vann vatten vetemjöl vitamin`,
  finnish: 'ainesosat aromi hiiva maito rypsiöljy sokeri suola väri vehnäjauho vesi',
  polish: 'aromat barwnik cukier kwas mąka mleko olej pszenna składniki skrobia sól syrop woda',
  czech: 'aroma barvivo cukor cukr kyselina mléko mouka múka olej pšeničná složení sůl voda',
  croatian: 'aroma bojilo brašno kiselina mlijeko sastojci šećer sol ulje voda',
  hungarian: 'aroma búzaliszt cukor étkezési liszt összetevők színezék tej víz',
  romanian: 'acid apă aromă colorant făină grâu ingrediente lapte natural sare ulei zahăr',
  turkish: 'aroma bitkisel buğday içindekiler renklendirici şeker süt tuz unu yağ yağı',
  indonesian: 'air bahan dan garam gula komposisi minyak perisa pewarna susu tepung terigu',
};
