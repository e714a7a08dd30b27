import { EXPORT_FILES, exportAccountDataContract } from '@fuelmark/domain/accountData';
import { toLocalDate } from '@fuelmark/domain/dates';
import {
  createCommentContract,
  createPostContract,
  setBlockContract,
  setLikeContract,
} from '@fuelmark/domain/feed';
import { generateWorkoutContract, verifyPurchaseContract } from '@fuelmark/domain/pro';
import { createProductContract, reportProductErrorContract } from '@fuelmark/domain/products';
import { setSuspensionContract, submitReportContract } from '@fuelmark/domain/reports';
import { submitSupportTicketContract } from '@fuelmark/domain/support';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { seedSampleData } from '../../../dev/seed';
import { seedPhoto } from '../../../dev/seed/media';
import { buildFakeReceipt } from '../../../dev/fakes/fakeReceipts';
import { createAllFunctions } from '../../support/allFunctions';
import { buildTestPost } from '../../support/feed';
import { ADMIN, createInvoker, createUser, writeDocument } from '../../support/functions';
import { buildBarcodeKey, TEST_LABEL } from '../../support/products';
import { buildTestLog } from '../../support/workouts';

export const invokeCallable = createInvoker(createAllFunctions());
export const CREATED_BARCODE = buildBarcodeKey(987_654);
const GENERATION_INPUT = {
  request: { minutes: 30, equipment: [], soreAreas: [], finish: 'none', intensity: 'regular' },
  previousDraftId: null,
};

const BLANK_SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

async function addCommunityActivity(user) {
  const other = await createUser();
  const otherPost = buildTestPost(other);
  const log = buildTestLog();
  await writeDocument(`posts/${otherPost.id}`, otherPost);
  await writeDocument(`users/${user.id}/workoutLogs/${log.id}`, log);
  const photoKey = await seedPhoto(user.id, BLANK_SVG, 'owner');
  await invokeCallable(createPostContract, user, {
    id: 'own-post',
    text: 'Done',
    photoKey,
    workoutLogId: log.id,
    localDate: toLocalDate(Date.now()),
  });
  for (const [actor, author, postId] of [
    [user, other, otherPost.id],
    [other, user, 'own-post'],
  ]) {
    await invokeCallable(setLikeContract, actor, { postId, isLiked: true });
    await invokeCallable(createCommentContract, actor, {
      id: `on-${postId}`,
      postId,
      text: 'Nice',
    });
    await invokeCallable(submitReportContract, actor, {
      targetType: 'post',
      targetId: postId,
      reason: 'spam',
    });
    await invokeCallable(submitReportContract, author, {
      targetType: 'comment',
      targetId: `on-${postId}`,
      reason: 'spam',
    });
  }
  await invokeCallable(setBlockContract, user, { userId: other.id, isBlocked: true });
  await invokeCallable(setBlockContract, other, { userId: user.id, isBlocked: true });
  await invokeCallable(setSuspensionContract, await createUser(ADMIN), {
    userId: user.id,
    isSuspended: true,
  });
}

/** Seeds the sample data, and has the login `loginName` use the features that the seed leaves out. */
export async function seedActiveAccount(loginName) {
  await getAuth().deleteUsers((await getAuth().listUsers()).users.map(({ uid }) => uid));
  const user = (await seedSampleData())[loginName];
  const labelPhotoKey = await seedPhoto(user.id, BLANK_SVG, 'owner');
  await invokeCallable(createProductContract, user, {
    ...TEST_LABEL,
    barcode: CREATED_BARCODE,
    labelPhotoKey,
    scanEventId: 'scan',
  });
  await invokeCallable(reportProductErrorContract, user, {
    productId: CREATED_BARCODE,
    reason: 'other',
    details: 'Wrong size',
    changes: null,
    labelPhotoKey,
  });
  await invokeCallable(verifyPurchaseContract, user, {
    receipt: buildFakeReceipt({ subscriptionId: 'subscription', expiresAt: 2 * Date.now() }),
  });
  await invokeCallable(generateWorkoutContract, user, GENERATION_INPUT);
  await invokeCallable(submitSupportTicketContract, user, {
    id: 'ticket',
    message: 'Help',
    appVersion: '1',
  });
  if (user.role !== 'admin') await addCommunityActivity(user);
  return user;
}

/** Returns every document under `parent`, also below documents that do not exist. */
export async function walkDatabase(parent = getFirestore()) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    const { docs } = await collection.get();
    documents.push(...docs.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() })));
    const nested = await Promise.all(
      (await collection.listDocuments()).map((reference) => walkDatabase(reference)),
    );
    documents.push(...nested.flat());
  }
  return documents;
}

export async function exportFile(user, kind) {
  let text = '';
  for await (const chunk of EXPORT_FILES[kind].generateChunks((position) =>
    invokeCallable(exportAccountDataContract, user, position),
  ))
    text += chunk;
  return text;
}
