import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../components/ui';
import { useUpdateProfileMutation } from '../../hooks/accounts/useUser';
import { useAccountStore } from '../../hooks/app/useAccountStore';
import { getAiConsentStore, closeProSheets, type ConsentRequest } from '../../store/proSheets';
import { FeatureList } from './FeatureList';

/** Dismissing the sheet declines only the current request. */
export function AiConsentSheet({ feature, onAnswer }: ConsentRequest): ReactElement {
  const { t } = useTranslation('pro');
  const consentStore = useAccountStore(getAiConsentStore);
  const profileUpdate = useUpdateProfileMutation();

  function closeSheet(isGranted: boolean): void {
    closeProSheets();
    onAnswer(isGranted);
  }

  function recordAnswer(isGranted: boolean): void {
    consentStore.setState({ hasAnswered: true });
    closeSheet(isGranted);
  }

  function grantConsent(): void {
    profileUpdate.mutate({ hasAiConsent: true }, { onSuccess: () => recordAnswer(true) });
  }

  return (
    <Sheet
      title={t('consent.title')}
      message={t('consent.message')}
      onClose={() => closeSheet(false)}
    >
      <FeatureList descriptions={t('consent.sharedData', { returnObjects: true })} />
      <Button
        label={t('consent.allow')}
        isLoading={profileUpdate.isPending}
        onPress={grantConsent}
      />
      <Button
        variant="secondary"
        label={t(`consent.decline.${feature}`)}
        isDisabled={profileUpdate.isPending}
        onPress={() => recordAnswer(false)}
      />
      <Text variant="caption" align="center">
        {t('consent.changeLater')}
      </Text>
    </Sheet>
  );
}
