// The React Native build of Firestore uses WebChannel over XMLHttpRequest, which Node does not provide.
const { Agent } = require('node:http');
const NodeXMLHttpRequest = require('xhr2');

// Node's default agent reuses sockets that the emulator has closed; Firestore takes that for offline.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

const requests = new Set();
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  // WebChannel passes body '' on GET requests, for which xhr2 logs a warning.
  send(body) {
    requests.add(this);
    super.send(body || null);
  }
};

// WebChannel leaves timers and long-poll requests open after terminate(), which delays Jest's exit.
const setNodeTimeout = globalThis.setTimeout;
globalThis.setTimeout = Object.assign(
  (...parameters) => setNodeTimeout(...parameters).unref(),
  setNodeTimeout,
);
afterAll(() => requests.forEach((request) => request._request?.socket?.unref()));
