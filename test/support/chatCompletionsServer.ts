import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Reply = (response: ServerResponse) => void;

export function replyWithStatus(status: number, body = '', headers = {}): Reply {
  return (response) => response.writeHead(status, headers).end(body);
}

export function replyWithContent(content: string | null, finishReason = 'stop'): Reply {
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  const completion = { id: 'chatcmpl-1', object: 'chat.completion', choices: [choice] };
  return replyWithStatus(200, JSON.stringify(completion), { 'Content-Type': 'application/json' });
}

/** Starts a loopback server that sends `replies` in order, and then repeats the last one. */
export async function startChatCompletionsServer(replies: Reply[]) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await json(request) });
    const sendReply = replies[Math.min(requests.length, replies.length) - 1];
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
