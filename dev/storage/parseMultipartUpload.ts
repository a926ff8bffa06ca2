const HEADER_END = '\r\n\r\n';

/** Splits a `multipart/related` upload into its two parts: the JSON metadata and the content. */
export function parseMultipartUpload(
  contentTypeHeader: string,
  body: Buffer,
): { metadata: Buffer; content: Buffer } {
  const boundary = /^multipart\/related;\s*boundary=(.+)$/.exec(contentTypeHeader)?.[1];
  // latin1 maps each byte to one character, so binary content survives the split.
  const [, metadataPart, contentPart] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (!boundary || !metadataPart || !contentPart) {
    throw new Error(`Expected a multipart upload with two parts. Content-Type="${contentTypeHeader}"`);
  }
  return { metadata: getPartBody(metadataPart), content: getPartBody(contentPart) };
}

function getPartBody(part: string): Buffer {
  return Buffer.from(part.slice(part.indexOf(HEADER_END) + HEADER_END.length), 'latin1');
}
