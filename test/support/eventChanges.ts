import { notifyEventChange } from '@reefcall/functions/events/eventChanges';

import { readCollection } from './seedDocuments';
import { createTestServices } from './testServices';

/** Runs the trigger of each recorded event change, and returns every notification. */
export async function deliverEventChanges() {
  for (const change of await readCollection('eventChanges'))
    await notifyEventChange(createTestServices(), change);
  return readCollection('notifications');
}
