import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

// The emulator names the function to run over IPC, and then sends the request over HTTP. On a reused
// connection the request can be read first, which runs the previous function. A new connection is
// read one event loop iteration after it is accepted, so the IPC message always comes first.
subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
});
