import {
  addProductNutritionContract,
  approveCorrectionContract,
  createAdminProductContract,
  createProductContract,
  getCorrectionMembersContract,
  rejectCorrectionContract,
  removeFlaggedAdditiveContract,
  removeProductContract,
  reportProductErrorContract,
  saveFlaggedAdditiveContract,
  setTierEvidenceContract,
  shareLabelPhotosContract,
} from '@fuelmark/domain/products';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { addProductNutrition } from './addProductNutrition';
import { getCorrectionMembers } from './correctionMembers';
import { approveCorrection, rejectCorrection, reportProductError } from './corrections';
import { createProduct } from './createProduct';
import { removeFlaggedAdditive, saveFlaggedAdditive } from './editFlaggedList';
import { shareLabelPhotos } from './labelPhotos';
import { createAdminProduct, removeProduct, setTierEvidence } from './moderateProducts';
import { rescoreNextPage } from './rescoring';

const CONTRIBUTOR = { access: 'contributor' } as const;
const ADMIN = { access: 'admin' } as const;

export function createProductFunctions(): FunctionMap {
  return {
    createProduct: defineCallable(createProductContract, CONTRIBUTOR, createProduct),
    addProductNutrition: defineCallable(
      addProductNutritionContract,
      CONTRIBUTOR,
      async ({ input, now }) => ({
        product: await addProductNutrition(input.productId, input.nutrition, now),
      }),
    ),
    reportProductError: defineCallable(reportProductErrorContract, CONTRIBUTOR, async (call) => {
      await reportProductError(call);
      return {};
    }),

    saveFlaggedAdditive: defineCallable(saveFlaggedAdditiveContract, ADMIN, async (call) => ({
      jobId: await saveFlaggedAdditive(call),
    })),
    removeFlaggedAdditive: defineCallable(removeFlaggedAdditiveContract, ADMIN, async (call) => ({
      jobId: await removeFlaggedAdditive(call),
    })),
    shareLabelPhotos: defineCallable(shareLabelPhotosContract, ADMIN, ({ input }) =>
      shareLabelPhotos(input.correctionId),
    ),
    getCorrectionMembers: defineCallable(getCorrectionMembersContract, ADMIN, ({ input }) =>
      getCorrectionMembers(input.correctionId),
    ),
    approveCorrection: defineCallable(approveCorrectionContract, ADMIN, async (call) => ({
      product: await approveCorrection(call),
    })),
    rejectCorrection: defineCallable(rejectCorrectionContract, ADMIN, async (call) => {
      await rejectCorrection(call);
      return {};
    }),
    setTierEvidence: defineCallable(setTierEvidenceContract, ADMIN, async (call) => ({
      product: await setTierEvidence(call),
    })),
    createAdminProduct: defineCallable(createAdminProductContract, ADMIN, async (call) => ({
      product: await createAdminProduct(call),
    })),
    removeProduct: defineCallable(removeProductContract, ADMIN, async (call) => {
      await removeProduct(call);
      return {};
    }),

    // Each page writes the job, and that write triggers the next page.
    rescoreProducts: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'rescoringJobs/{jobId}' },
      redactErrors('rescoreProducts', async ({ data, params }) => {
        if (data?.after.get('status') === 'running') await rescoreNextPage(params.jobId);
      }),
    ),
  };
}
