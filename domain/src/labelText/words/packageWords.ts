/**
 * Words that mark a package's other text: statements, addresses and the nutrition panel. `og` is
 * how the recognizer reads "0g"; as an unknown word, it would lose its first character.
 */
export const PACKAGE_WORDS = `
  about add adult advice after airtight allergen allergies allergy also always amount approx are
  at average avg away based batch be because been before being best bioengineered bold bottle but
  by cal call calorie can cap carb carbohydrate care caution children cholesterol code comments
  company consume consumer consumption contact container cool corp corporation customer daily date
  day days delicious dietary direct directions dist distributed distributor do does dv else email
  energy enjoy equipment every expiry facility factory facts family feedback find get good great
  guarantee guaranteed handles has have here home hours how hygienic if imported inc includes
  information instructions intake into is it its just kcal keep kept kj know label lic license
  like limited llc lot love ltd make makes manufactured manufacturer manufacturing many marketed
  mfd mfg minutes monounsaturated mrp much must need net never not note nothing now nutrient
  nutrition nutritional og once only open opened opening our out over pack package packaged packaging
  packed per phenylketonurics place please polyunsaturated portion price processes produced pvt
  quantity questions rda recommended reference refrigerate refrigeration registered ri
  satisfaction saturated saturates see serve serving shared should significant since size so some
  stir storage store stored suitable sunlight supplement taxes that the their them then there
  these they this through time today total trace trademark trans typical uk until up us usa use
  used value vegans vegetarians visit want warning was we weeks weight were what when where which
  while who why will within wt www years you your
`;
