import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { inviteCodeSchema } from '@fuelmark/domain/invites';
import { useEffect, useEffectEvent } from 'react';
import { getErrorReason } from '../../i18n/messages';
import { showErrorToast } from '../../store/toast';
import { useIsOnline } from '../app/useIsOnline';
import { useReplaceInviteCode } from './useInviter';
import { usePendingInvite } from './usePendingInvite';

/** After any other failure the code stays pending until the next reconnection or app start. */
const FINAL_REASONS: readonly ErrorReason[] = ['inviteCodeUnknown', 'inviteCodeOwn'];

function parseCode(text: string): string {
  const code = inviteCodeSchema.safeParse(text).data;
  if (!code) throw new AppError('inviteCodeUnknown', 'The pending code is malformed.');
  return code;
}

/** Moves the pending invite code to the signed-in account as soon as there is a connection. */
export function useApplyPendingInvite(): void {
  const { code: pendingCode, setCode: setPendingCode } = usePendingInvite();
  const { replaceCode } = useReplaceInviteCode();
  const isOnline = useIsOnline();

  const applyPendingCode = useEffectEvent(async () => {
    try {
      await replaceCode(parseCode(pendingCode));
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
