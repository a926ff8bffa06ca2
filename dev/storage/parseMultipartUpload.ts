export type Upload = { contentType: string; content: Buffer };

const HEADER_END = '\r\n\r\n';

/** Parses a `multipart/related` upload, whose two parts are the JSON metadata and the content. */
export function parseMultipartUpload(contentTypeHeader: string, body: Buffer): Upload {
  const boundary = /^multipart\/related;\s*boundary=(.+)$/.exec(contentTypeHeader)?.[1];
  // latin1 maps each byte to one character, so binary content survives the split.
  const [, metadataPart, contentPart] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (!boundary || !metadataPart || !contentPart) {
    throw new Error(
      `Expected a multipart, non-resumable upload, but Content-Type is "${contentTypeHeader}".`,
    );
  }

  const metadata = JSON.parse(getPartBody(metadataPart).toString()) as { contentType?: string };
  return {
    contentType: metadata.contentType ?? 'application/octet-stream',
    content: getPartBody(contentPart),
  };
}

function getPartBody(part: string): Buffer {
  return Buffer.from(part.slice(part.indexOf(HEADER_END) + HEADER_END.length), 'latin1');
}
