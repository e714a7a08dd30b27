// A worker keeps its sockets while it loads the next test file, and would then reuse one that the
// emulator has closed in the meantime.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
