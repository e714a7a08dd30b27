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

export function createProductFunctions(): FunctionMap {
  return {
    createProduct: defineCallable(createProductContract, { access: 'contributor' }, createProduct),
    addProductNutrition: defineCallable(
      addProductNutritionContract,
      { access: 'contributor' },
      async ({ input, now }) => ({
        product: await addProductNutrition(input.productId, input.nutrition, now),
      }),
    ),
    reportProductError: defineCallable(
      reportProductErrorContract,
      { access: 'contributor' },
      reportProductError,
    ),

    saveFlaggedAdditive: defineCallable(
      saveFlaggedAdditiveContract,
      { access: 'admin' },
      async (call) => ({
        jobId: await saveFlaggedAdditive(call),
      }),
    ),
    removeFlaggedAdditive: defineCallable(
      removeFlaggedAdditiveContract,
      { access: 'admin' },
      async (call) => ({
        jobId: await removeFlaggedAdditive(call),
      }),
    ),
    shareLabelPhotos: defineCallable(shareLabelPhotosContract, { access: 'admin' }, ({ input }) =>
      shareLabelPhotos(input.correctionId),
    ),
    getCorrectionMembers: defineCallable(
      getCorrectionMembersContract,
      { access: 'admin' },
      ({ input }) => getCorrectionMembers(input.correctionId),
    ),
    approveCorrection: defineCallable(
      approveCorrectionContract,
      { access: 'admin' },
      async (call) => ({
        product: await approveCorrection(call),
      }),
    ),
    rejectCorrection: defineCallable(
      rejectCorrectionContract,
      { access: 'admin' },
      rejectCorrection,
    ),
    setTierEvidence: defineCallable(setTierEvidenceContract, { access: 'admin' }, async (call) => ({
      product: await setTierEvidence(call),
    })),
    createAdminProduct: defineCallable(
      createAdminProductContract,
      { access: 'admin' },
      async (call) => ({
        product: await createAdminProduct(call),
      }),
    ),
    removeProduct: defineCallable(removeProductContract, { access: 'admin' }, removeProduct),

    // Each page writes the job, and that write triggers the next page.
    rescoreProducts: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'rescoringJobs/{jobId}' },
      redactErrors('rescoreProducts', async ({ data, params }) => {
        if (data?.after.get('status') === 'running') await rescoreNextPage(params.jobId);
      }),
    ),
  };
}
