import { randomUUID } from 'node:crypto';

export type FileData = { contentType: string; content: Buffer };

type StoredObject = FileData & { metadata: object };

export class Bucket {
  readonly objectsByName = new Map<string, StoredObject>();
  readonly partialUploadsByName = new Map<string, FileData>();

  constructor(private readonly name: string) {}

  /** Returns the new object's metadata. */
  saveObject(name: string, { contentType, content }: FileData): object {
    const timeCreated = new Date().toISOString();
    const metadata = {
      bucket: this.name,
      name,
      contentType,
      size: String(content.length),
      timeCreated,
      updated: timeCreated,
      downloadTokens: randomUUID(),
    };
    this.objectsByName.set(name, { contentType, content, metadata });
    return metadata;
  }

  /** A page token is the name of the page's first object. */
  listObjects(prefix: string, pageToken: string, maxResults: number): object {
    const names = [...this.objectsByName.keys()]
      .filter((name) => name.startsWith(prefix) && name >= pageToken)
      .sort();
    const items = names.slice(0, maxResults).map((name) => this.objectsByName.get(name)?.metadata);
    return { items, nextPageToken: names[maxResults] };
  }
}
