import { memoize } from 'es-toolkit';

import { Bucket } from './bucket';
import {
  createJsonResponse,
  NOT_FOUND_RESPONSE,
  type StorageRequest,
  type StorageResponse,
} from './messages';
import { handleUpload } from './uploads';

/** The client SDK and firebase-admin put different prefixes before `/b/{bucket}/o/{object}`. */
const PATH_PATTERN = /\/b\/([^/]+)\/o(?:\/([^/]+))?(?:\/rewriteTo\/b\/\1\/o\/([^/]+))?$/;

const DEFAULT_PAGE_SIZE = 1000;

/** Implements upload, metadata, download, list, delete, and copy within a bucket. */
export function createStorageApi(): (request: StorageRequest) => StorageResponse {
  const getBucket = memoize((name: string) => new Bucket(name));

  return (request) => {
    if (request.method === 'OPTIONS') return createJsonResponse({});
    const segments = PATH_PATTERN.exec(request.url.pathname)?.slice(1) ?? [];
    const [bucketName, objectName, copyName] = segments.map(
      (segment) => segment && decodeURIComponent(segment),
    );
    if (!bucketName) return NOT_FOUND_RESPONSE;

    const bucket = getBucket(bucketName);
    if (!objectName) return handleBucketRequest(bucket, request);
    return copyName
      ? copyObject(bucket, objectName, copyName)
      : handleObjectRequest(bucket, objectName, request);
  };
}

function handleBucketRequest(bucket: Bucket, request: StorageRequest): StorageResponse {
  switch (request.method) {
    case 'POST':
      return handleUpload(bucket, request);
    case 'GET': {
      const { prefix = '', pageToken = '', maxResults } = Object.fromEntries(request.url.searchParams);
      return createJsonResponse(
        bucket.listObjects(prefix, pageToken, Number(maxResults ?? DEFAULT_PAGE_SIZE)),
      );
    }
    // Not part of the Cloud Storage API: empties the bucket between tests.
    case 'DELETE':
      bucket.objectsByName.clear();
      return createJsonResponse({});
    default:
      throw new Error(`Method ${request.method} is not implemented for buckets.`);
  }
}

function handleObjectRequest(bucket: Bucket, name: string, request: StorageRequest): StorageResponse {
  const object = bucket.objectsByName.get(name);
  if (!object) return NOT_FOUND_RESPONSE;

  switch (request.method) {
    case 'GET':
      return request.url.searchParams.get('alt') === 'media'
        ? { status: 200, headers: { 'Content-Type': object.contentType }, body: object.content }
        : createJsonResponse(object.metadata);
    case 'DELETE':
      bucket.objectsByName.delete(name);
      return createJsonResponse({});
    default:
      throw new Error(`Method ${request.method} is not implemented for objects.`);
  }
}

function copyObject(bucket: Bucket, sourceName: string, copyName: string): StorageResponse {
  const source = bucket.objectsByName.get(sourceName);
  if (!source) return NOT_FOUND_RESPONSE;
  return createJsonResponse({ done: true, resource: bucket.saveObject(copyName, source) });
}
