import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';

export type StorageRequest = { method: string; url: URL; headers: IncomingHttpHeaders; body: Buffer };
export type StorageResponse = { status: number; headers: OutgoingHttpHeaders; body: Buffer | string };

export function createJsonResponse(value: object, headers?: OutgoingHttpHeaders): StorageResponse {
  return {
    status: 200,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(value),
  };
}

export const NOT_FOUND_RESPONSE: StorageResponse = {
  ...createJsonResponse({ error: { code: 404, message: 'Not Found.' } }),
  status: 404,
};
