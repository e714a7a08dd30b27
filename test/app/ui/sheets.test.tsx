import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  expectFieldValue,
  expectNoText,
  expectText,
  fillField,
  findControl,
  launchAsNewUser,
  pressControl,
} from '../../support/app';

const QUESTION = 'Discard changes?';

async function openBarcodeSheet() {
  await launchAsNewUser();
  await pressControl('Scan', 'tab');
  await pressControl('Type it instead');
  await findControl('Look up');
}

async function openEditedSheet() {
  await openBarcodeSheet();
  await fillField('Barcode', '0360');
  await expectFieldValue('Barcode', '0360');
}

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('a sheet without typed text closes at once', async () => {
  await openBarcodeSheet();
  await pressControl('Dismiss');
  await expectNoText('Look up');
});

test('Keep editing returns to the typed text', async () => {
  await openEditedSheet();
  await pressControl('Dismiss');
  await pressControl('Keep editing');
  await expectNoText(QUESTION);
  await expectFieldValue('Barcode', '0360');
});

test('Discard closes the question and the sheet', async () => {
  await openEditedSheet();
  await pressControl('Dismiss');
  await pressControl('Discard');
  await expectNoText(QUESTION);
  await expectNoText('Look up');
});

// The library's Jest mock has no gestures, so this checks the options that it is given.
test('a swipe or a tap on the backdrop cannot close a sheet with typed text', async () => {
  await openEditedSheet();
  const { enablePanDownToClose, backdropComponent } =
    screen.UNSAFE_getByType(BottomSheetModal).props;
  expect(enablePanDownToClose).toBe(false);
  expect(backdropComponent({}).props.pressBehavior).not.toBe('close');
});

if (Platform.OS === 'android') {
  test('the back button asks before it closes a sheet with typed text', async () => {
    await openEditedSheet();
    await pressBackButton();
    await expectText(QUESTION);
  });

  test('a second press of the back button closes only the question', async () => {
    await openEditedSheet();
    await pressBackButton();
    await expectText(QUESTION);
    await pressBackButton();
    await expectNoText(QUESTION);
    await expectFieldValue('Barcode', '0360');
  });
}
