// Runs the real component tree against the emulators.
import { App } from '@fuelmark/frontend/src/App';
import { hideToast } from '@fuelmark/frontend/src/store/toast';
import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { createDevice, createServices } from './device';
import { ADMIN, createUser, PASSWORD, readCollection, readDocument } from './server';

configure({ asyncUtilTimeout: 20_000 });

let runningApp;

beforeAll(() => {
  // Replies and listeners update the tree at any time, which is not a missing act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => killApp());

async function killApp() {
  if (!runningApp) return;
  await runningApp.tree.unmountAsync();
  await deleteApp(runningApp.services.firebase.auth.app);
  hideToast();
  runningApp = undefined;
}

/** Starts the app on `device`, after killing the running one. With `user`, signs in first. */
export async function launchApp(device = createDevice(), user = undefined) {
  await killApp();
  const services = createServices(device);
  if (user) await signInWithEmailAndPassword(services.firebase.auth, user.email, PASSWORD);
  runningApp = { services, tree: render(<App services={services} />) };
  if (user?.isOnboarded) await findControl('Today', 'tab');
  return device;
}

/** Starts the app on Today, signed in as a new user. */
export async function launchAsNewUser(userOverrides = {}, serviceOverrides = {}) {
  const user = await createUser(userOverrides);
  return { user, device: await launchApp(createDevice(serviceOverrides), user) };
}

function appendVisibleText(error) {
  const texts = screen
    .queryAllByText(/\w/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
  error.message += `\nOn screen: ${texts.join(' | ')}`;
  return error;
}

/** Waits for a control. With several matches it takes the last, which is in the open sheet. */
export function findControl(label, role = 'button') {
  return waitFor(
    () => {
      const control = screen
        .queryAllByLabelText(label)
        .findLast((element) => element.props.role === role);
      if (!control) throw new Error(`No control has role=${role} and label=${label}.`);
      return control;
    },
    { onTimeout: appendVisibleText },
  );
}

export async function pressControl(label, role = 'button') {
  const control = await findControl(label, role);
  await waitFor(() => expect(control).toBeEnabled());
  await userEvent.press(control);
}

export async function fillField(label, text) {
  fireEvent.changeText(
    (await screen.findAllByLabelText(label)).findLast(({ type }) => type === 'TextInput'),
    text,
  );
}

/** Sets a switch or a slider. */
export async function setControlValue(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Fills the photo field `label` from the library. */
export async function attachPhoto(label = 'Add a photo') {
  await pressControl(label);
  await pressControl('Choose from library');
  await findControl('Remove photo');
}

export async function submitSignUp({ username, email, password = PASSWORD }) {
  await fillField('Username', username);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Create account');
}

/** Starts the app as `user`, and opens the tab `tabName`. Returns the device. */
export async function openTab(user, tabName) {
  const device = await launchApp(createDevice(), user);
  await pressControl(tabName, 'tab');
  return device;
}

/** Starts the app as `user`, and presses the Profile row `rowTitle`. Returns the device. */
export async function openFromProfile(user, rowTitle, device = createDevice()) {
  await launchApp(device, user);
  await pressControl('Profile');
  await pressControl(rowTitle);
  return device;
}

/** Starts the app as a new admin, and opens the Moderation tool `label`. Returns the admin. */
export async function openAdminTool(label) {
  const admin = await createUser(ADMIN);
  await openFromProfile(admin, 'Moderation');
  await pressControl(label);
  return admin;
}

export async function expectLabel(label) {
  await waitFor(() => expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen());
}

export function expectFieldValue(label, expected) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expected));
}

function expectOnServer(readData, expected) {
  return waitFor(async () => expect(await readData()).toMatchObject(expected), {
    timeout: 60_000,
    interval: 250,
  });
}

/** Waits until the server's document at `path` matches `expected`. */
export function expectDocument(path, expected) {
  return expectOnServer(() => readDocument(path), expected);
}

/** Waits until the user's `collectionName` on the server matches `expected`. */
export function expectStored(user, collectionName, expected) {
  return expectOnServer(() => readCollection(`users/${user.id}/${collectionName}`), expected);
}

export async function expectText(text) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen(), {
    onTimeout: appendVisibleText,
  });
}

export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Has the camera report `barcodeKey` as an EAN-13. */
export async function scanBarcode(barcodeKey) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {
    type: 'ean13',
    data: barcodeKey.slice(1),
  });
}

/** Holds back the next request to the callable `name`. Returns the function that sends it. */
export function delayCallable(name) {
  const sendRequest = fetch;
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(url).endsWith(`/${name}`)) {
      fetchSpy.mockRestore();
      await released;
    }
    return sendRequest(url, options);
  });
  return releaseRequest;
}
