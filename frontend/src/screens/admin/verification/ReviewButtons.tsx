import {
  rejectionReasonSchema,
  type VerificationRequest,
  type VerificationReview,
} from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import { Button, ButtonRow, ErrorNotice } from '../../../components/ui';
import { useReviewMutation } from '../../../hooks/admin/useVerificationReviews';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useAppNavigation } from '../../../navigation/routes';
import { showToast } from '../../../store/toast';

/** Reject and Approve for a pending `request`; Revoke for an approved one. */
export function ReviewButtons({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const submission = useReviewMutation();
  const [isEnteringReason, setIsEnteringReason] = useState(false);
  const { id: userId, name, state, submittedAt } = request;
  const refusal = state === 'pending' ? 'reject' : 'revoke';

  function submitReview(review: VerificationReview): void {
    submission.mutate(review, {
      onSuccess: () => {
        playHaptic(review.decision === 'approve' ? 'success' : 'warning');
        navigation.goBack();
        showToast({ message: t(`verifications.${review.decision}.done`, { name }) });
      },
    });
  }

  function openReasonSheet(): void {
    submission.reset();
    setIsEnteringReason(true);
  }

  return (
    <>
      {!isEnteringReason && <ErrorNotice error={submission.error} />}
      {state === 'pending' ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('reject')}
            isDisabled={submission.isPending}
            onPress={openReasonSheet}
          />
          <Button
            label={t('approve')}
            isLoading={submission.isPending}
            onPress={() => submitReview({ userId, submittedAt, decision: 'approve' })}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="danger"
          label={t('verifications.revoke.submit')}
          onPress={openReasonSheet}
        />
      )}
      {isEnteringReason && (
        <TextPromptSheet
          title={t(`verifications.${refusal}.title`)}
          field={{
            label: t('verifications.reason'),
            hint: t(`verifications.${refusal}.hint`, { name }),
          }}
          schema={rejectionReasonSchema}
          submitLabel={t(`verifications.${refusal}.submit`)}
          variant="danger"
          submission={submission}
          onSubmit={(reason) => submitReview({ userId, submittedAt, decision: refusal, reason })}
          onClose={() => setIsEnteringReason(false)}
        />
      )}
    </>
  );
}
