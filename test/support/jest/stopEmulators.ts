import { findMissingIndexes } from './findMissingIndexes';
import { getWorkerPortOffsets, stopWorkerStacks } from './workerStacks';

/** Also fails the run if one of its queries would fail in production for lack of a composite index. */
export default async function stopEmulators({ maxWorkers }: { maxWorkers: number }) {
  const missingIndexes = await findMissingIndexes(getWorkerPortOffsets(maxWorkers)).finally(stopWorkerStacks);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these composite indexes:
${missingIndexes.join('\n')}
Add each one. If a query only matches a new field exactly, add that field to EQUALITY_FIELD_PATTERN instead.`);
  }
}
