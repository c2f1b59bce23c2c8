import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Starts a JSON endpoint on loopback that records its `requests`. `getResponse` returns
 * `{ status, body }`, or null to leave the request unanswered.
 */
export async function startStandIn(getResponse) {
  const requests = [];
  const server = createServer(async (message, reply) => {
    const request = { url: message.url, headers: message.headers, body: await text(message) };
    requests.push(request);
    const response = getResponse(request);
    if (!response) return;
    reply.writeHead(response.status ?? 200, { 'Content-Type': 'application/json' });
    reply.end(JSON.stringify(response.body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    waitForRequest: () => once(server, 'request'),
    close: () => server.close().closeAllConnections(),
  };
}
