import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from './routes';

/** Health Connect opens it, through plugins/withHealthPrivacyLink.js. */
const PRIVACY_URL = 'fuelmark://privacy';

export function PrivacyLinkListener(): null {
  const navigation = useAppNavigation();
  const handleLink = useEffectEvent((url: string | null) => {
    if (url === PRIVACY_URL) navigation.navigate('Privacy');
  });
  useEffect(() => {
    void getInitialURL().then((url) => handleLink(url));
    const subscription = addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
  return null;
}
