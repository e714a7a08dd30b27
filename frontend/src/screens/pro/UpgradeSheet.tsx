import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ErrorNotice,
  IconButton,
  IconTile,
  OfflineNotice,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { INLINE_ERROR } from '../../hooks/data/createQueryClient';
import {
  useProPriceQuery,
  usePurchaseProMutation,
  useRestorePurchasesMutation,
} from '../../hooks/pro/usePurchases';
import { useAppNavigation } from '../../navigation/routes';
import { FeatureList } from './FeatureList';

export function UpgradeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const priceQuery = useProPriceQuery();
  const purchase = usePurchaseProMutation();
  const restore = useRestorePurchasesMutation({ meta: INLINE_ERROR });
  const lastAttempt = restore.submittedAt > purchase.submittedAt ? restore : purchase;
  const price = priceQuery.data;

  return (
    <Sheet onClose={onClose} isLocked={lastAttempt.isPending}>
      <Stack gap="sm" align="center">
        <IconButton
          icon="close"
          variant="muted"
          label={t('common:closeSheet')}
          onPress={onClose}
          style={styles.closeButton}
        />
        <IconTile icon="sparkles" size={72} isRound />
        <Text variant="title" role="heading" align="center">
          {t('upgrade.title')}
        </Text>
        <Text color="secondaryText" align="center">
          {t('upgrade.subtitle')}
        </Text>
      </Stack>
      <FeatureList descriptions={t('upgrade.benefits', { returnObjects: true })} />
      {isOnline ? <ErrorNotice error={lastAttempt.error ?? priceQuery.error} /> : <OfflineNotice />}
      <Button
        label={price ? t('upgrade.purchase', { price }) : t('upgrade.purchaseWithoutPrice')}
        isLoading={priceQuery.isLoading || purchase.isPending}
        isDisabled={!price || !isOnline || restore.isPending}
        onPress={purchase.mutate}
      />
      <Stack gap="none">
        <Text variant="caption" align="center">
          {t('upgrade.renewal')}
        </Text>
        <Row gap="sm" justify="center" isWrapping>
          <Button
            variant="link"
            label={t('upgrade.restore')}
            isLoading={restore.isPending}
            isDisabled={!isOnline || purchase.isPending}
            onPress={restore.mutate}
          />
          <Button
            variant="link"
            label={t('upgrade.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            variant="link"
            label={t('upgrade.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute', top: 0, right: 0 } });
