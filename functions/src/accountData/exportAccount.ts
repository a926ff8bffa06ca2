import {
  EXPORT_OWNER_FIELDS,
  type AccountExport,
  type OwnedDocuments,
} from '@reefcall/core/accountData/accountExport';
import type { UserAccount } from '@reefcall/core/users/user';
import { pick } from 'es-toolkit';

import { getTypedCollection } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

async function fetchOwnedDocuments(services: ProjectServices, userId: string): Promise<OwnedDocuments> {
  const entries = Object.entries(EXPORT_OWNER_FIELDS).map(async ([collectionName, ownerField]) => {
    const query = getTypedCollection(services.firestore, collectionName).where(ownerField, '==', userId);
    return [collectionName, getDocuments(await query.get())];
  });
  return Object.fromEntries(await Promise.all(entries)) as OwnedDocuments;
}

export async function exportAccount(services: ProjectServices, account: UserAccount): Promise<AccountExport> {
  const { beacons, profiles, reports } = services.collections;
  const [authUser, profile, joinedBeacons, ownReports, ownedDocuments] = await Promise.all([
    services.auth.getUser(account.id),
    profiles.doc(account.id).get(),
    beacons.where('joinerIds', 'array-contains', account.id).get(),
    reports.where('reporterId', '==', account.id).get(),
    fetchOwnedDocuments(services, account.id),
  ]);

  return {
    exportedAt: services.getCurrentTime(),
    email: authUser.email ?? null,
    account,
    profile: profile.data() ?? null,
    ...ownedDocuments,
    joinedBeaconIds: joinedBeacons.docs.map((beacon) => beacon.id),
    reports: getDocuments(ownReports).map((report) =>
      pick(report, ['targetType', 'targetId', 'reason', 'details', 'createdAt']),
    ),
  };
}
