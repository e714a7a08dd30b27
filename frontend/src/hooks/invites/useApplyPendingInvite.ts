import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { inviteCodeSchema } from '@fuelmark/domain/invites';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../../i18n/messages';
import { showErrorToast, showToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useIsOnline } from '../app/useIsOnline';
import { useSetInviteCodeMutation } from './useInviter';
import { usePendingInvite } from './usePendingInvite';

/** After any other failure the code stays pending until the next reconnection or app start. */
const FINAL_REASONS: readonly ErrorReason[] = ['inviteCodeUnknown', 'inviteCodeOwn'];

/** Moves the pending invite code to the signed-in account as soon as there is a connection. */
export function useApplyPendingInvite(): void {
  const { t } = useTranslation(['market', 'common']);
  const { referredByCode: previousCode } = useUser();
  const { code: pendingCode, setCode: setPendingCode } = usePendingInvite();
  const { mutateAsync: setInviteCode } = useSetInviteCodeMutation();
  const isOnline = useIsOnline();

  async function applyCode(codeText: string): Promise<void> {
    const code = inviteCodeSchema.safeParse(codeText).data;
    if (!code) throw new AppError('inviteCodeUnknown', 'The pending code is malformed.');
    if (code === previousCode) return;
    const { inviter } = await setInviteCode({ code });
    const restorePreviousCode = (): void =>
      void setInviteCode({ code: previousCode }).catch(showErrorToast);
    showToast({
      message: t('invite.applied', { username: inviter?.username ?? code }),
      action: { label: t('common:undo'), onPress: restorePreviousCode },
    });
  }

  const applyPendingCode = useEffectEvent(async () => {
    try {
      await applyCode(pendingCode);
    } catch (error) {
      if (!FINAL_REASONS.includes(getErrorReason(error))) return;
      showErrorToast(error);
    }
    setPendingCode('');
  });

  useEffect(() => {
    if (pendingCode && isOnline) void applyPendingCode();
  }, [pendingCode, isOnline]);
}
