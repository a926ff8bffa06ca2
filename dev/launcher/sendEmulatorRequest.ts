import { LOOPBACK_HOST } from './ports';

/** App tests later replace the global with the phone's, which can be offline. */
const nodeFetch = globalThis.fetch;

/** Sends a request to the emulator on `port` and returns the response body. Rejects on an error status. */
export async function sendEmulatorRequest(
  port: number,
  method: string,
  path: string,
  requestBody?: object,
): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${port}${path}`;
  // A kept-alive socket goes stale unnoticed while Jest blocks the event loop to load the app.
  const response = await nodeFetch(url, {
    method,
    headers: { Connection: 'close' },
    body: JSON.stringify(requestBody),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}: ${body}`);
  return body;
}
