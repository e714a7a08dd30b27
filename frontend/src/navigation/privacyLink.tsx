import { addEventListener, getInitialURL } from 'expo-linking';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useAppNavigation } from './routes';

/** Health Connect opens it, through plugins/withHealthPrivacyLink.js. */
const PRIVACY_URL = 'fuelmark://privacy';

/** Non-null from the arrival of the link until a navigator has opened the policy. */
const PendingLinkContext = createContext<{ clearLink: () => void } | null>(null);

/** Sits above the navigators, so that the launch URL is read once and not at each sign-in. */
export function PrivacyLinkProvider({ children }: PropsWithChildren): ReactElement {
  const [isPending, setIsPending] = useState(false);
  useEffect(() => {
    function acceptLink(url: string | null): void {
      if (url === PRIVACY_URL) setIsPending(true);
    }
    void getInitialURL().then(acceptLink);
    const subscription = addEventListener('url', ({ url }) => acceptLink(url));
    return () => subscription.remove();
  }, []);
  const pendingLink = useMemo(
    () => (isPending ? { clearLink: () => setIsPending(false) } : null),
    [isPending],
  );
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

export function PrivacyLinkOpener(): null {
  const navigation = useAppNavigation();
  const pendingLink = useContext(PendingLinkContext);
  useEffect(() => {
    if (!pendingLink) return;
    navigation.navigate('Privacy');
    pendingLink.clearLink();
  }, [navigation, pendingLink]);
  return null;
}
