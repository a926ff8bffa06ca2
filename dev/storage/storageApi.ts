import { randomUUID } from 'node:crypto';

import { parseMultipartUpload, type Upload } from './parseMultipartUpload';

type StorageRequest = { method: string; url: URL; contentType: string; body: Buffer };
type StorageResponse = { status: number; contentType: string; body: Buffer | string };
type StoredObject = Upload & { bucket: string; name: string; timeCreated: string; downloadTokens: string };
type Bucket = { name: string; objects: Map<string, StoredObject> };

/** The client SDK and firebase-admin use different prefixes before `/b/{bucket}/o/{object}`. */
const RESOURCE_PATTERN = /\/b\/([^/]+)\/o(?:\/(.+))?$/;

const NOT_FOUND = createJsonResponse({ error: { code: 404, message: 'Not Found.' } }, 404);

/** Implements multipart upload, metadata, download, list and delete for the client SDK and firebase-admin. */
export function createStorageApi(): (request: StorageRequest) => StorageResponse {
  const buckets = new Map<string, Bucket>();

  return (request) => {
    if (request.method === 'OPTIONS') return createJsonResponse({});
    const [, bucketName, encodedObjectName] = RESOURCE_PATTERN.exec(request.url.pathname) ?? [];
    if (!bucketName) return NOT_FOUND;

    const bucket = buckets.get(bucketName) ?? { name: bucketName, objects: new Map() };
    buckets.set(bucketName, bucket);
    return encodedObjectName
      ? handleObjectRequest(bucket, decodeURIComponent(encodedObjectName), request)
      : handleBucketRequest(bucket, request);
  };
}

function handleBucketRequest(bucket: Bucket, request: StorageRequest): StorageResponse {
  switch (request.method) {
    case 'POST':
      return createJsonResponse(getMetadata(storeObject(bucket, request)));
    case 'GET': {
      const prefix = request.url.searchParams.get('prefix') ?? '';
      const objects = [...bucket.objects.values()].filter(({ name }) => name.startsWith(prefix));
      return createJsonResponse({ items: objects.map(getMetadata) });
    }
    // Not part of the Cloud Storage API: empties the bucket between tests.
    case 'DELETE':
      bucket.objects.clear();
      return createJsonResponse({});
    default:
      throw new Error(`Method ${request.method} is not implemented for buckets.`);
  }
}

function handleObjectRequest(bucket: Bucket, name: string, request: StorageRequest): StorageResponse {
  const object = bucket.objects.get(name);
  if (!object) return NOT_FOUND;

  switch (request.method) {
    case 'GET':
      return request.url.searchParams.get('alt') === 'media'
        ? { status: 200, contentType: object.contentType, body: object.content }
        : createJsonResponse(getMetadata(object));
    case 'DELETE':
      bucket.objects.delete(name);
      return createJsonResponse({});
    default:
      throw new Error(`Method ${request.method} is not implemented for objects.`);
  }
}

function storeObject(bucket: Bucket, request: StorageRequest): StoredObject {
  const name = request.url.searchParams.get('name');
  if (!name) throw new Error('The query parameter "name" is required.');

  const object = {
    ...parseMultipartUpload(request.contentType, request.body),
    bucket: bucket.name,
    name,
    timeCreated: new Date().toISOString(),
    downloadTokens: randomUUID(),
  };
  bucket.objects.set(name, object);
  return object;
}

function getMetadata({ content, ...metadata }: StoredObject): object {
  return { ...metadata, size: String(content.length), updated: metadata.timeCreated };
}

function createJsonResponse(value: object, status = 200): StorageResponse {
  return { status, contentType: 'application/json', body: JSON.stringify(value) };
}
