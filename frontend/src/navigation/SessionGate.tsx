import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useEraseSessionMutation, useSignedInUserId } from '../hooks/accounts/useAuthentication';
import { useOpenSession } from '../hooks/accounts/useOpenSession';
import { UserContext, useUserListener } from '../hooks/accounts/useUser';
import { SessionContext } from '../hooks/app/useSession';
import { FinishSignUpScreen } from '../screens/accounts/FinishSignUpScreen';
import { LaunchScreen } from '../screens/accounts/LaunchScreen';
import { hideActionToast } from '../store/toast';
import { SessionTasks } from './SessionTasks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Chooses what the app shows from the state of the sign-in and of the account. */
export function SessionGate(): ReactElement {
  const userId = useSignedInUserId();
  if (userId === undefined) return <LaunchScreen />;
  return userId === null ? (
    <SignedOutNavigator />
  ) : (
    <SessionProvider key={userId} userId={userId} />
  );
}

function SessionProvider({ userId }: { userId: string }): ReactElement {
  const { data: session, error, refetch } = useOpenSession(userId);
  // A toast's action belongs to this account.
  useEffect(() => hideActionToast, []);
  if (!session) return <LaunchScreen error={error} onRetry={refetch} />;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <UserGate />
      </QueryClientProvider>
    </SessionContext>
  );
}

function UserGate(): ReactElement {
  const { data: user, error, refetch } = useUserListener();
  if (user === undefined) return <LaunchScreen error={error} onRetry={refetch} />;
  if (user === null) return <FinishSignUpScreen />;
  if (!user.isActive) return <DeletedAccountGate />;
  return (
    <UserContext value={user}>
      <SessionTasks />
      {/* After a screen crashes the session keeps syncing, so Retry renders current data. */}
      <ErrorBoundary>
        <SignedInNavigator />
      </ErrorBoundary>
    </UserContext>
  );
}

/** The account was deleted, on this device or on another. */
function DeletedAccountGate(): ReactElement {
  const { mutate: eraseSession, error } = useEraseSessionMutation();
  useEffect(() => eraseSession(), [eraseSession]);
  return <LaunchScreen error={error} onRetry={eraseSession} />;
}
