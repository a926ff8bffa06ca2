import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { decodeDocument } from '@reefcall/core/documents/encoding';
import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentWritten,
  type DocumentSnapshot,
} from 'firebase-functions/firestore';

import type { ServerServices } from '../services';
import type { FunctionDefinition } from './functionDefinition';

/** A failed trigger is retried and any trigger can be delivered twice, so handlers are idempotent. */
const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };

/** `before` is null for a create, and `after` is null for a delete. */
export interface DocumentChange<Document> {
  before: Document | null;
  after: Document | null;
}

interface TriggerOptions<Name extends CollectionName, Payload> {
  name: string;
  collectionName: Name;
  handler: (services: ServerServices, payload: Payload) => Promise<void>;
}

function decodeSnapshot<Document>(snapshot: DocumentSnapshot | undefined): Document | null {
  const data = snapshot?.data();
  return snapshot && data ? decodeDocument<Document>(snapshot.id, data) : null;
}

function defineDocumentTrigger<Name extends CollectionName>(
  onDocumentEvent: typeof onDocumentCreated,
  { name, collectionName, handler }: TriggerOptions<Name, CollectionTypes[Name]>,
): FunctionDefinition {
  return {
    name,
    createFunction: (services) =>
      onDocumentEvent<string>(
        { document: `${collectionName}/{id}`, ...TRIGGER_OPTIONS },
        async ({ data }) => {
          const document = decodeSnapshot<CollectionTypes[Name]>(data);
          if (document !== null) await handler(services, document);
        },
      ),
  };
}

export function defineCreateTrigger<Name extends CollectionName>(
  options: TriggerOptions<Name, CollectionTypes[Name]>,
): FunctionDefinition {
  return defineDocumentTrigger(onDocumentCreated, options);
}

export function defineDeleteTrigger<Name extends CollectionName>(
  options: TriggerOptions<Name, CollectionTypes[Name]>,
): FunctionDefinition {
  return defineDocumentTrigger(onDocumentDeleted, options);
}

export function defineWriteTrigger<Name extends CollectionName>({
  name,
  collectionName,
  handler,
}: TriggerOptions<Name, DocumentChange<CollectionTypes[Name]>>): FunctionDefinition {
  return {
    name,
    createFunction: (services) =>
      onDocumentWritten<string>({ document: `${collectionName}/{id}`, ...TRIGGER_OPTIONS }, ({ data }) =>
        handler(services, { before: decodeSnapshot(data?.before), after: decodeSnapshot(data?.after) }),
      ),
  };
}
