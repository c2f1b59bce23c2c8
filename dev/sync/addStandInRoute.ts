import type { IncomingMessage, ServerResponse } from 'node:http';

import { once } from 'es-toolkit';

import { startDriveStandIn } from './driveStandIn/startDriveStandIn';
import { STAND_IN_URL_PATH } from './standInUrlPath';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
) => void;

/** The stand-in starts on the first request for its URL, on a free port of the loopback interface. */
export function addStandInRoute(metroMiddleware: Middleware): Middleware {
  const getStandIn = once(() => startDriveStandIn());
  return (request, response, next) => {
    if (request.url !== STAND_IN_URL_PATH) metroMiddleware(request, response, next);
    else getStandIn().then(({ url }) => response.end(url), next);
  };
}
