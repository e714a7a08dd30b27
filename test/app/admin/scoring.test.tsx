import { formatBarcode } from '@fuelmark/domain/barcodes';
import {
  expectDocument,
  expectText,
  fillField,
  openAdminTool,
  pressControl,
} from '../../support/app';
import { buildUniqueWord } from '../../support/products';
import { createProduct } from '../../support/serverProducts';
import { createGoldProduct } from './adminSupport';

const expectTier = ({ id }, tier) => expectDocument(`products/${id}`, { tier });

describe('the flagged list', () => {
  async function addAdditive(name, aliases = '') {
    await openAdminTool('Flagged additives');
    await pressControl('Add an additive');
    await fillField('Name', name);
    await fillField('Other names on labels', aliases);
    await fillField('Note for members', 'A color.');
    await fillField('Status', 'Not permitted');
    await fillField('Citation', 'Regulation 1');
    await pressControl('Save and re-score');
  }

  async function flagGoldProduct() {
    const [name, alias] = [buildUniqueWord(), buildUniqueWord()];
    const product = await createGoldProduct({ ingredientsText: `Oats, dates, ${alias}` });
    await addAdditive(name, alias);
    await expectTier(product, 'unverified');
    await expectText('Scores are up to date');
    await fillField('Name, alias or E number', alias);
    await pressControl(name);
    return product;
  }

  test('removing the alias that flagged a Gold product restores Gold', async () => {
    const product = await flagGoldProduct();
    await fillField('Other names on labels', '');
    await pressControl('Save and re-score');
    await expectTier(product, 'gold');
  });

  test('removing an additive restores Gold', async () => {
    const product = await flagGoldProduct();
    await pressControl('Remove from the list');
    await expectText(/^Its names and sources are deleted/);
    await pressControl('Remove from the list');
    await expectTier(product, 'gold');
  });

  test('a new entry cannot replace a listed one', async () => {
    await addAdditive('titanium dioxide');
    await expectText('Already on the list as Titanium dioxide.');
  });
});

describe('evidence', () => {
  async function openEvidence(product, searchText = product.name) {
    await openAdminTool('Gold and Silver');
    await fillField('Search products', searchText);
    await pressControl(product.name);
  }

  test('a certification attached by barcode shows on Product Detail', async () => {
    const product = await createProduct({ name: buildUniqueWord() });
    await openEvidence(product, formatBarcode(product.barcode));
    await pressControl('Certification, for Silver', 'radio');
    await fillField('Issued by', 'Clearfield');
    await pressControl('Save evidence');
    await expectText(`Saved. ${product.name} is Silver.`);
    await pressControl(product.name);
    await expectText('Type of evidence');
    await pressControl(product.name);
    await expectText(/^Certified by Clearfield on /);
  });

  test('a flagged product stays Unverified with a lab report', async () => {
    const product = await createProduct({
      name: buildUniqueWord(),
      ingredientsText: 'Oats, Red 40',
    });
    await openEvidence(product);
    await fillField('Issued by', 'Northlab');
    await pressControl('Save evidence');
    await expectText(`Saved. ${product.name} is Unverified.`);
  });

  test('removing evidence can be undone', async () => {
    await openEvidence(await createGoldProduct());
    await pressControl('Remove evidence');
    await expectText('Bronze');
    await pressControl('Undo');
    await expectText('Gold');
  });
});
