import { findInviterContract } from '@fuelmark/domain/invites';
import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITE_CODE_INPUT } from '../../components/invites/inviteCodeInput';
import { Button, ErrorNotice, FormTextField, Section } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useSetInviteCodeMutation } from '../../hooks/invites/useInviter';

export function InviteCodeForm(): ReactElement {
  const { t } = useTranslation('market');
  const { control, handleSubmit, setError } = useZodForm(findInviterContract.request, { code: '' });
  const setInviteCode = useSetInviteCodeMutation();
  const formError = useServerFieldErrors(setError, setInviteCode.error, {
    inviteCodeUnknown: 'code',
    inviteCodeOwn: 'code',
  });
  const submitForm = handleSubmit((request) => setInviteCode.mutate(request));
  return (
    <Section title={t('invite.received')}>
      <FormTextField
        {...INVITE_CODE_INPUT}
        control={control}
        name="code"
        label={t('invite.codeLabel')}
        isLabelHidden
        placeholder={t('invite.codeLabel')}
        hint={t('invite.codeHint', { percent: REFERRAL_PERCENT })}
        onSubmitEditing={() => submitForm()}
        trailing={
          <Button
            variant="link"
            label={t('invite.apply')}
            isLoading={setInviteCode.isPending}
            onPress={submitForm}
            style={{ paddingHorizontal: spacing.md }}
          />
        }
      />
      <ErrorNotice error={formError} onRetry={submitForm} />
    </Section>
  );
}
