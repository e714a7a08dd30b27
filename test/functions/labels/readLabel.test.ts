import '../../support/ocrEngine';
import { createLabelFunctions } from '@fuelmark/backend/src/labels';
import { readLabelImage } from '@fuelmark/backend/src/labels/readLabelImage';
import { LABEL_IMAGE_LIMITS, readLabelContract } from '@fuelmark/domain/labels';
import sharp from 'sharp';
import { addHalftone, curveImage } from '../../support/distortImage';
import { createInvoker, createUser, expectRefusal } from '../../support/functions';
import { renderLabelImage, renderTableImage } from '../../support/renderLabelImage';

const INGREDIENTS =
  'Rolled oats, cane sugar, chocolate chips (cocoa mass, soy lecithin), Red 40, sea salt.';
const PACKAGE_TEXT = `Harbor Mill Oat Bar\nINGREDIENTS: ${INGREDIENTS}\nCONTAINS: SOY.\nStore in a cool, dry place.`;
const STORY =
  'Our family has made these bars since 1952. We hope that you enjoy them as much as we do, at home or away.';

const invoke = createInvoker(createLabelFunctions({ labelReader: { readLabel: readLabelImage } }));

async function readLabel(imageBytes, panel = 'ingredients') {
  return invoke(readLabelContract, await createUser(), {
    imageBase64: imageBytes.toString('base64'),
    panel,
  });
}

function renderBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

function joinImages(images, columnCount = images.length) {
  return sharp(images, { join: { across: columnCount, background: 'white' } })
    .jpeg()
    .toBuffer();
}

test.each([0, 20, 90, 180])(
  'the ingredient section is read from a photo rotated by %d degrees',
  async (rotationDegrees) => {
    expect(await readLabel(await renderLabelImage(PACKAGE_TEXT, { rotationDegrees }))).toEqual({
      ingredientsText: INGREDIENTS,
      isSectionFound: true,
      nutritionFacts: null,
    });
  },
);

test('a neighboring column stays out of the ingredient section', async () => {
  const columns = await Promise.all([renderLabelImage(STORY), renderLabelImage(PACKAGE_TEXT)]);
  expect((await readLabel(await joinImages(columns))).ingredientsText).toBe(INGREDIENTS);
});

test('a list that runs across the other print is read', async () => {
  const parts = await Promise.all([
    renderLabelImage(`${STORY}\n`.repeat(5)),
    renderLabelImage(`INGREDIENTS: ${INGREDIENTS}`, { rotationDegrees: 270 }),
  ]);
  expect((await readLabel(await joinImages(parts))).ingredientsText).toBe(INGREDIENTS);
});

test('a list that is much smaller than the other print is read', async () => {
  const [story, list] = await Promise.all([
    renderLabelImage(STORY),
    renderLabelImage(PACKAGE_TEXT),
  ]);
  const parts = await Promise.all([
    sharp(story).resize(1700).toBuffer(),
    sharp(list).resize(330).toBuffer(),
  ]);
  expect((await readLabel(await joinImages(parts, 1))).ingredientsText).toBe(INGREDIENTS);
});

test('a list that curves around a bottle is read', async () => {
  const photo = await curveImage(await renderLabelImage(PACKAGE_TEXT), 280);
  expect((await readLabel(photo)).ingredientsText).toBe(INGREDIENTS);
});

test('a close photo of halftone print is read', async () => {
  const photo = await addHalftone(await renderLabelImage(PACKAGE_TEXT), 2100);
  expect((await readLabel(photo)).ingredientsText).toBe(INGREDIENTS);
});

test('a list without a heading is read', async () => {
  const photo = await renderLabelImage(`${INGREDIENTS}\nStore in a cool, dry place.`);
  expect((await readLabel(photo)).ingredientsText).toBe(INGREDIENTS);
});

test('all the text is returned when the photo has no ingredient section', async () => {
  const text = 'Best before May 2031\nKeep away from direct sunlight';
  expect(await readLabel(await renderLabelImage(text))).toMatchObject({
    ingredientsText: text,
    isSectionFound: false,
  });
});

test('a nutrition panel is read', async () => {
  const photo = await renderLabelImage(
    'Nutrition Facts\nServing size 1 bar (40g)\nCalories 170\nTotal Fat 6g\nTotal Carbohydrate 25g\nProtein 4g',
  );
  expect((await readLabel(photo, 'nutrition')).nutritionFacts).toEqual({
    servingSize: '1 bar (40g)',
    servingGrams: 40,
    macrosPerServing: { kcal: 170, protein: 4, carbs: 25, fat: 6, fiber: null },
  });
});

test('a panel in side-by-side blocks gives the values of one serving', async () => {
  const photo = await renderTableImage(
    [
      ['Nutrition Information', '', '', 'Total Fat', '6.0 g', '15.0 g'],
      ['Serving size: 40 g', '', '', 'Saturated Fat', '1.0 g', '2.5 g'],
      ['', 'Per serve', 'Per 100 g', 'Carbohydrate', '25.0 g', '62.5 g'],
      ['Energy', '170 kcal', '425 kcal', 'Sugars', '8.0 g', '20.0 g'],
      ['Protein', '4.0 g', '10.0 g', 'Dietary Fibre', '2.0 g', '5.0 g'],
    ],
    [0, 200, 400, 600, 880, 1030],
  );
  expect((await readLabel(photo, 'nutrition')).nutritionFacts).toMatchObject({
    servingGrams: 40,
    macrosPerServing: { kcal: 170, protein: 4, carbs: 25, fat: 6, fiber: 2 },
  });
});

test('a blank serving cell is not filled from the container column', async () => {
  const photo = await renderTableImage(
    [
      ['Serving size', '1 bar (40g)'],
      ['', 'Per serving', 'Per container'],
      ['Calories', '170', '340'],
      ['Total Fat', '6g', '12g'],
      ['Total Carb.', '25g', '50g'],
      ['Protein', '', '8g'],
    ],
    [0, 260, 500],
  );
  const { nutritionFacts } = await readLabel(photo, 'nutrition');
  expect(nutritionFacts.macrosPerServing).toMatchObject({ kcal: 170, protein: null });
});

test('rows that are much smaller than the calories are read', async () => {
  const [header, body] = await Promise.all([
    renderLabelImage('Nutrition Facts\nServing size 1 bar (40g)\nCalories 170'),
    renderLabelImage('Total Fat 6g\nTotal Carbohydrate 25g\nProtein 4g'),
  ]);
  const photo = await sharp(await renderBlankImage(2400, 2400))
    .composite([
      { input: header, left: 200, top: 200 },
      { input: await sharp(body).resize({ height: 90 }).toBuffer(), left: 240, top: 400 },
    ])
    .toBuffer();
  const { nutritionFacts } = await readLabel(photo, 'nutrition');
  expect(nutritionFacts.macrosPerServing).toMatchObject({ protein: 4, carbs: 25, fat: 6 });
});

test('a photo with text but no panel gives no nutrition facts', async () => {
  const reading = await readLabel(await renderLabelImage(PACKAGE_TEXT), 'nutrition');
  expect(reading.nutritionFacts).toBeNull();
});

test.each([
  [800, 600],
  [1, 1],
  [5000, 2],
])('a blank image of %d by %d pixels is refused', async (width, height) => {
  await expectRefusal(readLabel(await renderBlankImage(width, height)), 'labelImageBlank');
});

test.each(['', 'not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'the upload %j is refused as corrupt',
  async (content) => {
    await expectRefusal(readLabel(Buffer.from(content)), 'labelImageCorrupt');
  },
);

test('a truncated JPEG is refused as corrupt', async () => {
  const photo = await renderLabelImage(PACKAGE_TEXT);
  await expectRefusal(readLabel(photo.subarray(0, photo.length / 2)), 'labelImageCorrupt');
});

test('an image of more than 25 megapixels is refused', async () => {
  await expectRefusal(readLabel(await renderBlankImage(5001, 5000)), 'labelImageTooLarge');
});

test('an upload of more than 5 MB is refused', async () => {
  await expectRefusal(
    readLabel(Buffer.alloc(LABEL_IMAGE_LIMITS.maxBytes + 1)),
    'labelImageTooLarge',
  );
});
