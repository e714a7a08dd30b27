import type { Restriction } from '../../accounts';

interface FoodGroup {
  restrictions: Restriction[];
  /** Separated by semicolons. The longest name wins, so `peanut butter` is not also `butter`. */
  names: string;
}

const NO_SEAFOOD: Restriction[] = ['vegetarian', 'vegan'];
const NO_MEAT: Restriction[] = [...NO_SEAFOOD, 'pescatarian'];

export const RESTRICTED_FOODS: FoodGroup[] = [
  {
    restrictions: ['dairy', 'vegan'],
    names: `milk; milkfat; dairy; butter; butterfat; butteroil; buttermilk; cream; cheese; whey;
      casein; caseinate; lactose; lactalbumin; lactoferrin; colostrum; yogurt; yoghurt; yogourt;
      kefir; ghee; curd; quark; paneer; cheddar; mozzarella; parmesan; ricotta; mascarpone; feta;
      lait; beurre; crème; fromage; lactosérum; babeurre`,
  },
  {
    restrictions: ['egg', 'vegan'],
    names: 'egg; egg white; egg yolk; yolk; albumen; ovalbumin; eggnog; meringue; œuf',
  },
  {
    restrictions: ['gluten'],
    names: `gluten; wheat; wheat flour; whole wheat; wheat germ; enriched flour; bleached flour;
      unbleached flour; barley; rye; spelt; triticale; kamut; farro; einkorn; emmer; durum; semolina;
      bulgur; couscous; seitan; malt; graham flour; blé; orge; seigle; épeautre`,
  },
  {
    restrictions: ['peanut'],
    names: `peanut; peanut butter; groundnut oil; arachis; arachide; beurre d'arachide; cacahuète`,
  },
  { restrictions: ['peanut', 'treeNut'], names: 'ground nut' },
  {
    restrictions: ['treeNut'],
    names: `nut; tree nut; nut butter; almond; almond milk; almond butter; cashew; cashew milk;
      cashew butter; cashew cream; walnut; pecan; hazelnut; hazelnut butter; filbert; pistachio;
      macadamia; brazil nut; pine nut; chestnut; marzipan; praline; amande; lait d'amande; noisette;
      noix; pistache`,
  },
  {
    restrictions: ['soy'],
    names: `soy; soya; soja; soybean; soya bean; soy milk; soya milk; soy nut; tofu; bean curd;
      tempeh; edamame; miso; tamari; natto; lait de soja`,
  },
  { restrictions: ['sesame'], names: 'sesame; sesame butter; tahini; tahina; gingelly' },
  {
    restrictions: ['fish', ...NO_SEAFOOD],
    names: `fish; fish gelatin; fish collagen; marine collagen; anchovy; anchovies; bonito; catfish;
      cod; flounder; haddock; hake; halibut; herring; mackerel; pollock; salmon; sardine; surimi;
      tilapia; trout; tuna; whitefish; whiting; poisson; anchois; saumon; thon`,
  },
  {
    restrictions: ['shellfish', ...NO_SEAFOOD],
    names: `shellfish; crustacean; mollusc; mollusk; shrimp; prawn; crab; crab meat; lobster;
      lobster meat; crayfish; krill; clam; clam meat; mussel; oyster; scallop; squid; calamari;
      octopus; crustacé; crevette; crabe; homard`,
  },
  {
    restrictions: ['pork', ...NO_MEAT],
    names: 'pork; porcine; bacon; ham; lard; pancetta; prosciutto; gammon; porc; jambon; lardon',
  },
  {
    restrictions: NO_MEAT,
    names: `meat; beef; bovine; veal; lamb; mutton; venison; bison; chicken; turkey; turkey bacon;
      turkey ham; duck; poultry; pepperoni; salami; tallow; suet; animal fat; bone broth; gelatin;
      gelatine; collagen; animal rennet; carmine; cochineal; E120; viande; bœuf; poulet; dinde`,
  },
  {
    restrictions: ['vegan'],
    names: `honey; beeswax; bees wax; royal jelly; shellac; confectioner's glaze; lanolin; miel`,
  },
  {
    restrictions: [],
    names: `coconut milk; coconut cream; coconut butter; coconut meat; coconut yogurt;
      cream of coconut; oat milk; rice milk; hemp milk; milk thistle; cocoa butter; cacao butter;
      shea butter; shea nut; seed butter; sunflower butter; apple butter; mango butter; butter bean;
      butter lettuce; butternut; coconut; nutmeg; vegan butter; vegan cheese; cream of tartar;
      eggplant; buckwheat; corn gluten; rice malt; water chestnut; chestnut mushroom; tiger nut;
      kola nut; oyster mushroom; crab apple; lamb's lettuce; vegetable suet; indigo carmine;
      honeydew; beurre de cacao; beurre de karité; lait de coco; crème de coco; crème de tartre;
      noix de coco; noix de muscade; blé noir`,
  },
];
