// Every callable, by the access that it requires, with a request that its contract accepts.
import * as accountData from '@fuelmark/domain/accountData';
import * as accounts from '@fuelmark/domain/accounts';
import * as directory from '@fuelmark/domain/directory';
import * as feed from '@fuelmark/domain/feed';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import * as invites from '@fuelmark/domain/invites';
import * as labels from '@fuelmark/domain/labels';
import * as listings from '@fuelmark/domain/listings';
import * as mealPlans from '@fuelmark/domain/mealPlans';
import * as plates from '@fuelmark/domain/plates';
import * as pro from '@fuelmark/domain/pro';
import * as products from '@fuelmark/domain/products';
import * as referrals from '@fuelmark/domain/referrals';
import * as reports from '@fuelmark/domain/reports';
import * as support from '@fuelmark/domain/support';
import * as trainers from '@fuelmark/domain/trainers';
import * as workoutImport from '@fuelmark/domain/workoutImport';
import { TEST_APPLICATION } from '../../support/directory';
import { TEST_OFFER } from '../../support/market';
import { buildMealPlanInput } from '../../support/mealPlanInputs';
import { buildBarcodeKey, LAB_REPORT, TEST_LABEL, TEST_NUTRITION } from '../../support/products';
import { buildTestProgram } from '../../support/trainers';
import { buildSquatLog } from '../../support/workouts';
import { REQUEST as WORKOUT_REQUEST } from '../pro/proSupport';

const ID = 'some-id';
const DATE = '2027-01-10';
const PHOTO_KEY = 'owner/photo';
const BARCODE = buildBarcodeKey(1);
const SHARING = { includesMeals: true, includesSteps: false };
const REPORT_TARGET = { targetType: 'post', targetId: ID };
const PRODUCT_CHANGES = { ...TEST_LABEL, nutrition: TEST_NUTRITION };

const REQUESTS_BY_ACCESS = {
  public: [
    [accounts.checkUsernameContract, { username: 'jo_runs' }],
    [invites.findInviterContract, { code: 'ABCDEFGH' }],
  ],
  signedIn: [
    [accounts.createAccountContract, { username: 'jo_runs' }],
    [accountData.deleteAccountContract, {}],
  ],
  member: [
    [accountData.exportAccountDataContract, { section: 'posts', afterPath: 'posts/first' }],
    [feed.deleteCommentContract, { commentId: ID }],
    [feed.deletePostContract, { postId: ID }],
    [feed.setBlockContract, { userId: ID, isBlocked: true }],
    [invites.setInviteCodeContract, { code: 'ABCDEFGH' }],
    [labels.readLabelContract, { imageBase64: 'AAAA', panel: 'ingredients' }],
    [pro.getModelAvailabilityContract, {}],
    [pro.verifyPurchaseContract, { receipt: 'receipt' }],
    [support.submitSupportTicketContract, { id: ID, message: 'Help', appVersion: '1.0.0' }],
    [trainers.acceptTrainerContract, { trainerId: ID, sharing: SHARING, today: DATE }],
    [trainers.endClientLinkContract, { trainerId: ID, clientId: ID }],
    [trainers.setClientSharingContract, { trainerId: ID, sharing: SHARING }],
    [
      workoutImport.importWorkoutLogsContract,
      { logs: [buildSquatLog(ID, 1, 135)], customExercises: [] },
    ],
  ],
  contributor: [
    [directory.answerContactRequestContract, { requestId: ID, reply: 'Yes' }],
    [directory.applyForVerificationContract, { ...TEST_APPLICATION, evidencePhotoKey: PHOTO_KEY }],
    [directory.sendContactRequestContract, { id: ID, recipientId: ID, message: 'Hello' }],
    [directory.updateDirectoryProfileContract, TEST_APPLICATION],
    [feed.createCommentContract, { id: ID, postId: ID, text: 'Nice' }],
    [
      feed.createPostContract,
      { id: ID, text: 'Done', photoKey: PHOTO_KEY, workoutLogId: ID, localDate: DATE },
    ],
    [feed.setLikeContract, { postId: ID, isLiked: true }],
    [products.addProductNutritionContract, { productId: ID, nutrition: TEST_NUTRITION }],
    [
      products.createProductContract,
      { ...TEST_LABEL, barcode: BARCODE, labelPhotoKey: PHOTO_KEY, scanEventId: ID },
    ],
    [
      products.reportProductErrorContract,
      {
        productId: ID,
        reason: 'other',
        details: 'Wrong size',
        changes: PRODUCT_CHANGES,
        labelPhotoKey: PHOTO_KEY,
      },
    ],
    [reports.submitReportContract, { ...REPORT_TARGET, reason: 'spam' }],
  ],
  pro: [
    [
      mealPlans.generateMealPlanContract,
      { request: buildMealPlanInput().request, startDate: DATE },
    ],
    [mealPlans.swapMealContract, { planId: ID, dayIndex: 0, mealIndex: 0 }],
    [plates.analyzePlateContract, { jpegBase64: '/9j/' }],
    [pro.generateWorkoutContract, { request: WORKOUT_REQUEST, previousDraftId: ID }],
    [pro.saveGeneratedWorkoutContract, { draftId: ID }],
    [pro.swapExerciseContract, { draftId: ID, blockIndex: 0 }],
  ],
  trainer: [
    [
      trainers.assignProgramContract,
      { clientIds: [ID], assignment: { programId: ID, startDate: DATE } },
    ],
    [trainers.deleteProgramContract, { programId: ID }],
    [trainers.getClientActivityContract, { clientId: ID, today: DATE }],
    [trainers.getTrainerDashboardContract, { today: DATE }],
    [trainers.inviteClientContract, { username: 'jo_runs' }],
    [trainers.saveProgramContract, buildTestProgram(ID)],
  ],
  admin: [
    [
      directory.reviewVerificationContract,
      { userId: ID, submittedAt: 1, decision: 'reject', reason: 'Expired' },
    ],
    [listings.removeListingContract, { listingId: ID }],
    [listings.saveListingContract, { ...TEST_OFFER, productId: ID, photoKey: PHOTO_KEY }],
    [products.approveCorrectionContract, { correctionId: ID, changes: PRODUCT_CHANGES }],
    [products.createAdminProductContract, { ...TEST_LABEL, barcode: BARCODE }],
    [products.getCorrectionMembersContract, { correctionId: ID }],
    [products.rejectCorrectionContract, { correctionId: ID }],
    [products.removeFlaggedAdditiveContract, { additiveId: ID }],
    [products.removeProductContract, { productId: ID }],
    [products.saveFlaggedAdditiveContract, DEFAULT_FLAGGED_ADDITIVES[0]],
    [products.setTierEvidenceContract, { productId: ID, evidence: LAB_REPORT }],
    [products.shareLabelPhotosContract, { correctionId: ID }],
    [referrals.markReferralsPaidContract, { referralIds: [ID] }],
    [reports.resolveReportContract, { ...REPORT_TARGET, decision: 'keep' }],
    [reports.setSuspensionContract, { userId: ID, isSuspended: true }],
    [support.closeSupportTicketContract, { ticketId: ID }],
  ],
};

/** Parsing proves that each request is valid, and drops a fixture's other fields. */
export const CALLABLES = Object.entries(REQUESTS_BY_ACCESS).flatMap(([access, rows]) =>
  rows.map(([contract, request]) => ({
    name: contract.name,
    access,
    contract,
    request: contract.request.parse(request),
  })),
);
