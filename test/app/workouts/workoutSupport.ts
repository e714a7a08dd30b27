import { launchApp, pressControl } from '../../support/app';
import { createDevice } from '../../support/device';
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
  const device = await launchApp(createDevice(), user);
  await pressControl('Train', 'tab');
  return { user, device };
}
