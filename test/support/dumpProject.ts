import { createTestServices } from './testServices';

/** Returns one line for each Firestore document, Storage object and Auth user. */
export async function dumpProject() {
  const { auth, bucket, firestore } = createTestServices();
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const [files] = await bucket.getFiles();
  const { users } = await auth.listUsers();
  return [
    ...snapshots.flatMap(({ docs }) =>
      docs.map((document) => `${document.ref.path} ${JSON.stringify(document.data())}`),
    ),
    ...files.map((file) => `storage/${file.name}`),
    ...users.map((user) => `auth/${user.uid} ${user.email} ${user.displayName}`),
  ];
}
