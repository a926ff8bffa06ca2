import { createStore } from 'zustand/vanilla';

import { LOOPBACK_HOST } from '../../../dev/launcher/ports';

/** The start and end markers of a JPEG. */
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

const nodeFetch = globalThis.fetch;

/** What the NetInfo mock reports. */
export const connectivityStore = createStore(() => ({ isConnected: true, isInternetReachable: true }));

const openRequests = new Set<AbortController>();
const lostReplyNames = new Set<string>();
let isRequestBlocked: (url: string) => boolean = () => false;

/** Fails new requests whose URL matches `urlPattern`, while NetInfo still reports a connection. */
export function failRequests(urlPattern: RegExp) {
  isRequestBlocked = (url) => urlPattern.test(url);
}

/** Lets the next call of `callableName` reach the server, and then fails it as a network error. */
export function loseNextReply(callableName: string) {
  lostReplyNames.add(callableName);
}

export function setConnectivity(isConnected: boolean) {
  isRequestBlocked = () => !isConnected;
  if (!isConnected) abortOpenRequests();
  connectivityStore.setState({ isConnected, isInternetReachable: isConnected });
}

export function resetNetwork() {
  abortOpenRequests();
  lostReplyNames.clear();
  setConnectivity(true);
}

function abortOpenRequests() {
  for (const request of openRequests) request.abort(createNetworkError());
  openRequests.clear();
}

function createNetworkError() {
  return new TypeError('Network request failed');
}

/** The app's `fetch`. It reaches only the emulators, and reads any `file:` URI as a JPEG. */
export async function fetchFromDevice(input: string | URL, init: RequestInit = {}) {
  const url = new URL(String(input));
  if (url.protocol === 'file:')
    return new Response(JPEG_BYTES, { headers: { 'Content-Type': 'image/jpeg' } });
  if (url.hostname !== LOOPBACK_HOST || isRequestBlocked(url.href)) throw createNetworkError();

  const request = new AbortController();
  openRequests.add(request);
  init.signal?.addEventListener('abort', () => request.abort(init.signal?.reason));
  const response = await nodeFetch(url.href, { ...init, signal: request.signal });
  if (lostReplyNames.delete(url.pathname.split('/').at(-1) ?? '')) throw createNetworkError();
  return response;
}
