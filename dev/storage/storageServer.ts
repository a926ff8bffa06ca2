import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { Stoppable } from '../launcher/backgroundProcess';
import { createStorageApi } from './storageApi';

/** Serves the Storage API from memory. It does not evaluate storage.rules. */
export async function startStorageServer(host: string, port: number): Promise<Stoppable> {
  const handleRequest = createStorageApi();
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization');
    response.setHeader('Access-Control-Expose-Headers', '*');
    try {
      const { status, headers, body } = handleRequest({
        method: request.method ?? 'GET',
        url: new URL(request.url ?? '/', `http://${request.headers.host}`),
        headers: request.headers,
        body: await buffer(request),
      });
      response.writeHead(status, headers).end(body);
    } catch (error) {
      response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  });
  // A busy client can reuse an idle connection just as the default timeout of 5 s closes it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
