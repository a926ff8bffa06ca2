import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  REPORT_TARGET_TYPES,
  TARGET_COLLECTIONS,
  type ReportTargetType,
} from '@reefcall/core/moderation/report';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { undoResolution } from '@reefcall/functions/moderation/undoResolution';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { seedReportCase } from '../support/reportTargets';
import { createRulesContext, getFirestoreAs, UNPRIVILEGED_ROLES } from '../support/rules';
import { seedUser } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

async function seedRemovedContent(targetType: ReportTargetType) {
  const scenario = await seedReportCase(targetType);
  await resolveReport(createTestServices(), scenario.moderator, {
    caseId: scenario.caseId,
    action: 'remove',
  });
  const getContentAs = (userId: string | null) =>
    doc(getFirestoreAs(userId), TARGET_COLLECTIONS[targetType], scenario.target.targetId);
  return { ...scenario, getContentAs };
}

describe.each(REPORT_TARGET_TYPES)('a removed %s', (targetType) => {
  it('is denied to guests and other users', async () => {
    const { getContentAs, reporter } = await seedRemovedContent(targetType);

    await assertFails(getDoc(getContentAs(null)));
    await assertFails(getDoc(getContentAs(reporter.id)));
  });

  it('is readable by its author and moderators', async () => {
    const { author, getContentAs, moderator } = await seedRemovedContent(targetType);

    await assertSucceeds(getDoc(getContentAs(author.id)));
    await assertSucceeds(getDoc(getContentAs(moderator.id)));
  });

  it('is read-only for its author', async () => {
    const { author, getContentAs } = await seedRemovedContent(targetType);

    await assertFails(updateDoc(getContentAs(author.id), { hidden: false }));
    await assertFails(deleteDoc(getContentAs(author.id)));
  });

  it('is readable by other users after an undo', async () => {
    const { caseId, getContentAs, moderator, reporter } = await seedRemovedContent(targetType);

    await undoResolution(createTestServices(), moderator, { caseId });

    await assertSucceeds(getDoc(getContentAs(reporter.id)));
  });
});

describe.each(['reports', 'reportCases'])('%s', (collectionName) => {
  it('allows a moderator to list', async () => {
    const { firestore } = await createRulesContext('moderator');

    await assertSucceeds(getDocs(collection(firestore, collectionName)));
  });

  it.each(UNPRIVILEGED_ROLES)('denies a list by role %s', async (role) => {
    const { firestore } = await createRulesContext(role);

    await assertFails(getDocs(collection(firestore, collectionName)));
  });

  it('denies a list by a suspended moderator', async () => {
    const moderator = await seedUser({ isModerator: true, suspended: true });

    await assertFails(getDocs(collection(getFirestoreAs(moderator.id), collectionName)));
  });

  it('denies the reported author', async () => {
    const { author } = await seedReportCase('event');
    const documents = collection(getFirestoreAs(author.id), collectionName);

    await assertFails(getDocs(query(documents, where('authorId', '==', author.id))));
  });

  it.each(['other', 'moderator'] as const)('denies a write by role %s', async (role) => {
    const { firestore, userId } = await createRulesContext(role);

    await assertFails(
      setDoc(doc(firestore, collectionName, 'id'), { reporterId: userId, status: 'dismissed' }),
    );
  });
});
