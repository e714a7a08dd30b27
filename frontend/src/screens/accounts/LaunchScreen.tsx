import type { ReactElement } from 'react';
import { ErrorState, Stack } from '../../components/ui';
import { Logo } from './Logo';

/** Equals the splash screen's `imageWidth` in app.json, so that the handover is invisible. */
const LOGO_SIZE = 120;

interface LaunchScreenProps {
  error?: Error | null;
  onRetry?: () => unknown;
}

export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  return (
    <Stack align="center" justify="center" isFlexible>
      {error && onRetry ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Logo size={LOGO_SIZE} />
      )}
    </Stack>
  );
}
