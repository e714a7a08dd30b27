/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real services. */
export const PROJECT_ID = 'demo-fuelmark';

/** `npm run dev` has its own ports, so tests can run beside it without touching its data. */
export const DEVELOPMENT_BASE_PORT = 9400;
const TEST_BASE_PORT = 9500;

const PORT_OFFSETS = {
  auth: 1,
  firestore: 2,
  functions: 3,
  hub: 4,
  logging: 5,
  firestoreWebSocket: 6,
  eventarc: 7,
  tasks: 8,
  inspector: 9,
  website: 10,
  expo: 11,
};
type ServerName = keyof typeof PORT_OFFSETS;
export const SERVER_NAMES = Object.keys(PORT_OFFSETS) as ServerName[];

export function getBasePort(): number {
  return Number(process.env.EXPO_PUBLIC_BASE_PORT ?? TEST_BASE_PORT);
}

export function getPort(serverName: ServerName): number {
  return getBasePort() + PORT_OFFSETS[serverName];
}
