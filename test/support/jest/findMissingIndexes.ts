import { partition, uniq } from 'es-toolkit';

import { DEV_PROJECT_ID, getEmulatorPorts } from '../../../dev/emulatorPorts';
import { LOOPBACK_HOST } from '../../../dev/launcher/ports';
import { indexes as declaredIndexes } from '../../../firestore.indexes.json';

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

/** Fields that queries only match exactly. Their order in an index is irrelevant. */
const EQUALITY_FIELD_PATTERN =
  /Ids?$|\.id$|^(action|beaconAlerts|createdBy|hidden|kind|rating|readAt|reasons|reminderSent|roles|searchTerms|source|status|targetKey|targetType|type)$/;

/** Returns a canonical description, or null for an equality-only query, which needs no composite index. */
function describeIndex(collectionName: string, fields: IndexField[]) {
  const [equalityFields, sortFields] = partition(
    fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    ({ fieldPath, order }) => EQUALITY_FIELD_PATTERN.test(fieldPath) && order !== 'DESCENDING',
  ).map((group) => group.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`));
  if (sortFields.length === 0) return null;
  return `${collectionName}: ${[...equalityFields.sort(), ...sortFields].join(', ')}`;
}

async function fetchUsedIndexes(portOffset: number, projectId: string): Promise<(string | null)[]> {
  const origin = `http://${LOOPBACK_HOST}:${getEmulatorPorts(portOffset).firestore}`;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(`${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields));
}

/** The emulator enforces no index, but it records which ones its queries would have used. */
export async function findMissingIndexes(portOffsets: number[]) {
  const projectIds = [DEV_PROJECT_ID, `${DEV_PROJECT_ID}-server`];
  const usedIndexes = await Promise.all(
    portOffsets.flatMap((portOffset) =>
      projectIds.map((projectId) => fetchUsedIndexes(portOffset, projectId)),
    ),
  );
  const descriptions = declaredIndexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  return uniq(usedIndexes.flat()).filter(
    (description) => description !== null && !descriptions.includes(description),
  );
}
