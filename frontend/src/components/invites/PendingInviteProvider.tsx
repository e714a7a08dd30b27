import type { ReactElement, ReactNode } from 'react';
import { PendingInviteContext, useInviteLinkListener } from '../../hooks/invites/usePendingInvite';

export function PendingInviteProvider({ children }: { children: ReactNode }): ReactElement {
  return <PendingInviteContext value={useInviteLinkListener()}>{children}</PendingInviteContext>;
}
