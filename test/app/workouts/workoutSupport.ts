import { openTab } from '../../support/app';
import { createUser, writeDocument } from '../../support/server';

/** Opens Train as a new user. `records` maps a subcollection's name to its documents. */
export async function openTrain(records = {}) {
  const user = await createUser();
  await Promise.all(
    Object.entries(records).flatMap(([name, documents]) =>
      documents.map((document) =>
        writeDocument(`users/${user.id}/${name}/${document.id}`, document),
      ),
    ),
  );
  return { user, device: await openTab(user, 'Train') };
}
