// Stands in for the website. It reads the emulator directly, and writes only through the webhook.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { getPort } from '../emulatorSettings';
import { inviteRoute } from './inviteRoute';
import { type Markup, renderLayout, type Route } from './layout';
import { checkoutRoute, ordersRoute } from './orderRoutes';
import { clientSubscriptionRoute, trainerPlanRoute } from './subscriptionRoutes';

/** By the first segment of the path. */
const ROUTES = new Map<string, Route>([
  ['', ordersRoute],
  ['invite', inviteRoute],
  ['checkout', checkoutRoute],
  ['trainer-plan', trainerPlanRoute],
  ['subscribe', clientSubscriptionRoute],
]);

function sendPage(response: ServerResponse, status: number, page: Markup): void {
  response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8' });
  response.end(page.source);
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const url = new URL(`http://${request.headers.host}${request.url}`);
  const [, routeName = '', id = ''] = url.pathname.split('/');
  const route = ROUTES.get(routeName);
  if (!route) {
    sendPage(response, 404, renderLayout('No such page', url.pathname));
  } else if (request.method === 'POST' && route.submitForm) {
    const form = new URLSearchParams(await readText(request));
    response.writeHead(303, { Location: await route.submitForm({ id, url }, form) }).end();
  } else {
    sendPage(response, 200, await route.renderPage({ id, url }));
  }
}

/** Requires a connected Admin SDK. */
export async function startWebsite(host = '127.0.0.1'): Promise<Server> {
  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendPage(response, 500, renderLayout('That didn’t work', error.message)),
    );
  });
  await once(server.listen(getPort('website'), host), 'listening');
  return server;
}
