import {
  findInviterContract,
  inviteCodeSchema,
  type Inviter,
  setInviteCodeContract,
} from '@fuelmark/domain/invites';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../../services/firebase/callFunction';
import { showErrorToast, showUndoToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useServices } from '../app/useServices';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';

function getInviterKey(code: string | null | undefined): unknown[] {
  return ['inviter', code];
}

/** Looks up the owner of `codeText` once it is well-formed, signed in or not. Null means nobody. */
export function useInviterQuery(codeText: string | null): Loadable<Inviter | null> {
  const { functions } = useServices().firebase;
  const code = inviteCodeSchema.safeParse(codeText).data;
  return useQuery({
    queryKey: getInviterKey(code),
    queryFn: code
      ? async () => (await callFunction(functions, findInviterContract, { code })).inviter
      : skipToken,
  });
}

export function useSetInviteCodeMutation(): CallableMutation<typeof setInviteCodeContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(setInviteCodeContract, {
    meta: INLINE_ERROR,
    onSuccess: ({ inviter }, { code }) => queryClient.setQueryData(getInviterKey(code), inviter),
  });
}

interface InviteCodeReplacer {
  /** Null removes the code. The caller handles a rejection. */
  replaceCode: (code: string | null) => Promise<void>;
  isReplacing: boolean;
}

/** Replaces the account's invite code, and offers to undo that in a toast. */
export function useReplaceInviteCode(): InviteCodeReplacer {
  const { t } = useTranslation('market');
  const { referredByCode: previousCode } = useUser();
  const { mutateAsync: setInviteCode, isPending } = useSetInviteCodeMutation();

  async function replaceCode(code: string | null): Promise<void> {
    if (code === previousCode) return;
    const { inviter } = await setInviteCode({ code });
    showUndoToast(
      inviter ? t('invite.applied', { username: inviter.username }) : t('invite.removed'),
      () => void setInviteCode({ code: previousCode }).catch(showErrorToast),
    );
  }

  return { replaceCode, isReplacing: isPending };
}
