import type { Bucket, FileData } from './bucket';
import {
  createJsonResponse,
  NOT_FOUND_RESPONSE,
  type StorageRequest,
  type StorageResponse,
} from './messages';
import { parseMultipartUpload } from './parseMultipartUpload';

/** Handles a multipart upload from either SDK, or one step of the client SDK's resumable upload. */
export function handleUpload(bucket: Bucket, { url, headers, body }: StorageRequest): StorageResponse {
  const name = url.searchParams.get('name');
  if (!name) throw new Error('The query parameter "name" is required.');
  const command = headers['x-goog-upload-command'];

  if (command === undefined) {
    const { metadata, content } = parseMultipartUpload(headers['content-type'] ?? '', body);
    return createJsonResponse(bucket.saveObject(name, createFileData(metadata, content)));
  }

  if (command === 'start') {
    bucket.partialUploadsByName.set(name, createFileData(body, Buffer.alloc(0)));
    return createJsonResponse({}, { 'X-Goog-Upload-Status': 'active', 'X-Goog-Upload-URL': url.href });
  }

  const upload = bucket.partialUploadsByName.get(name);
  if (!upload) return NOT_FOUND_RESPONSE;
  upload.content = Buffer.concat([upload.content, body]);
  if (!command.includes('finalize')) {
    return createJsonResponse(
      {},
      { 'X-Goog-Upload-Status': 'active', 'X-Goog-Upload-Size-Received': upload.content.length },
    );
  }

  bucket.partialUploadsByName.delete(name);
  return createJsonResponse(bucket.saveObject(name, upload), { 'X-Goog-Upload-Status': 'final' });
}

function createFileData(metadataJson: Buffer, content: Buffer): FileData {
  const { contentType = 'application/octet-stream' } = JSON.parse(
    metadataJson.toString(),
  ) as Partial<FileData>;
  return { contentType, content };
}
