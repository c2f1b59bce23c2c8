import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { memoize } from 'es-toolkit';

import {
  buildDriveError,
  type DriveAccount,
  handleDriveRequest,
  type StandInRequest,
  type StandInResponse,
} from './driveEndpoints';

const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_HEADERS = {
  'Content-Type': 'application/json',
  'Cache-Control': 'no-store',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Cache-Control, Content-Type',
  'Access-Control-Expose-Headers': 'Location, Retry-After',
};

export interface DriveStandIn {
  url: string;
  /** Counts every HTTP request. */
  requestCount: number;
  /** Runs before each request. A returned response is sent in place of the endpoint's. */
  interceptRequest: ((request: StandInRequest) => Promise<StandInResponse | undefined>) | null;
  /** The access tokens of an account are `<accountId>` and `<accountId>:<any suffix>`. */
  getAccount: (accountId: string) => DriveAccount;
  close: () => Promise<void>;
}

function createAccount(id: string): DriveAccount {
  return {
    id,
    files: new Map(),
    staleListing: null,
    resumableUploads: new Map(),
    isStorageFull: false,
  };
}

/** Serves an in-memory Google Drive on the loopback interface. Port 0 selects a free port. */
export async function startDriveStandIn({
  port = 0,
  maxPageSize = 1000,
} = {}): Promise<DriveStandIn> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const standIn: DriveStandIn = {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    requestCount: 0,
    interceptRequest: null,
    getAccount: memoize(createAccount),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  async function buildResponse(message: IncomingMessage): Promise<StandInResponse> {
    if (message.method === 'OPTIONS') return { status: 204 };
    const request: StandInRequest = {
      method: message.method ?? 'GET',
      url: new URL(message.url ?? '/', standIn.url),
      accessToken: message.headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '',
      contentType: message.headers['content-type'] ?? '',
      body: await buffer(message),
    };
    const [accountId] = request.accessToken.split(':');
    if (!accountId) return buildDriveError(401, 'authError');
    const interceptedResponse = await standIn.interceptRequest?.(request);
    return (
      interceptedResponse ?? handleDriveRequest(standIn.getAccount(accountId), request, maxPageSize)
    );
  }

  // A busy test process would otherwise reuse a connection just as the server closes it.
  server.keepAliveTimeout = 0;
  server.on('request', async (message, response) => {
    standIn.requestCount += 1;
    const { status, headers, body } = await buildResponse(message).catch((error: unknown) =>
      buildDriveError(500, String(error)),
    );
    response.writeHead(status, { ...DEFAULT_HEADERS, ...headers });
    response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  return standIn;
}
