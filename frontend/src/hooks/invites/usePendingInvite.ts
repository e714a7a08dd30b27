import { parseInviteLink } from '@fuelmark/domain/invites';
import { addEventListener, getInitialURL } from 'expo-linking';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { readPendingCode, writePendingCode } from '../../services/invites/pendingCode';
import { useServices } from '../app/useServices';

/** An invite code that no account has yet: from a link, or as typed on the sign-up form. */
interface PendingInvite {
  /** Empty when there is none. */
  code: string;
  setCode: (code: string) => void;
}

export const PendingInviteContext = createContext<PendingInvite | null>(null);

export function usePendingInvite(): PendingInvite {
  const invite = useContext(PendingInviteContext);
  if (!invite) throw new Error('usePendingInvite requires a PendingInviteContext provider.');
  return invite;
}

/** Takes the code from every invite link that opens the app, and keeps it across restarts. */
export function useInviteLinkListener(): PendingInvite {
  const { storage } = useServices();
  const [code, setCodeState] = useState('');
  const setCode = useCallback(
    (nextCode: string) => {
      setCodeState(nextCode);
      void writePendingCode(storage, nextCode);
    },
    [storage],
  );

  useEffect(() => {
    function acceptLink(url: string | null): void {
      const linkCode = url && parseInviteLink(url);
      if (linkCode) setCode(linkCode);
    }
    async function restoreCode(): Promise<void> {
      const storedCode = await readPendingCode(storage);
      setCodeState((currentCode) => currentCode || storedCode);
      acceptLink(await getInitialURL());
    }
    void restoreCode();
    const subscription = addEventListener('url', ({ url }) => acceptLink(url));
    return () => subscription.remove();
  }, [setCode, storage]);

  return useMemo(() => ({ code, setCode }), [code, setCode]);
}
