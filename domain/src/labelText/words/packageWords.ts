/** Words that mark a package's other text: statements, addresses and the nutrition panel. */
export const PACKAGE_WORDS = `
  about add adult advice after airtight allergen allergies allergy also amount approx are at
  average avg away based batch be before best bioengineered bold bottle but by cal call calorie
  can cap carb carbohydrate care caution children cholesterol co code comments company consume
  consumer consumption contact contain container cool corp corporation customer daily date days
  delicious dietary direct directions dist distributed distributor do does dv email energy enjoy
  equipment expiry facility factory facts feedback guarantee guaranteed handles has have hours
  hygienic if imported inc includes including information instructions intake into is it its kcal
  keep kept kj label lic license limited llc lot ltd manufactured manufacturer manufacturing
  marketed may mfd mfg minutes monounsaturated mrp must net not note nutrient nutrition
  nutritional once open opened opening our out pack package packaged packaging packed per
  phenylketonurics place please polyunsaturated portion price processes produced pvt quantity
  questions rda recommended reference refrigerate refrigeration registered ri satisfaction
  saturated saturates see serve serving shared should significant size so stir storage store
  stored suitable sunlight supplement taxes that the their them then there these they this total
  trace trademark trans typical uk until up us usa use value vegans vegetarians visit warning we
  weeks weight when where which while will within wt www you your
`;
