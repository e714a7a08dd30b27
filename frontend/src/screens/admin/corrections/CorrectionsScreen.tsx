import type { ProductErrorReason } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FixedScreen,
  Header,
  type IconName,
  LinkRow,
  PagedList,
} from '../../../components/ui';
import type { ColorName } from '../../../constants/theme';
import { useOpenCorrectionsQuery } from '../../../hooks/admin/useCorrections';
import { useNow } from '../../../hooks/app/useClock';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

const REASON_ICONS: Record<ProductErrorReason, { icon: IconName; color: ColorName }> = {
  wrongIngredients: { icon: 'list', color: 'accentText' },
  wrongNutrition: { icon: 'nutrition', color: 'success' },
  wrongName: { icon: 'pricetag', color: 'info' },
  inappropriate: { icon: 'flag', color: 'danger' },
  other: { icon: 'chatbubble-ellipses', color: 'silver' },
};

export function CorrectionsScreen({ navigation }: ScreenProps<'AdminCorrections'>): ReactElement {
  const { t } = useTranslation(['admin', 'scan']);
  const now = useNow();
  const correctionsQuery = useOpenCorrectionsQuery();
  return (
    <FixedScreen header={<Header title={t('corrections.title')} />}>
      <PagedList
        query={correctionsQuery}
        empty={
          <EmptyState
            icon="checkmark-done"
            color="success"
            title={t('corrections.emptyTitle')}
            message={t('corrections.emptyMessage')}
          />
        }
        renderItem={({ id, productName, reason, createdAt }) => (
          <LinkRow
            {...REASON_ICONS[reason]}
            title={productName}
            subtitle={joinDetails(
              t(`scan:report.reasons.${reason}`),
              formatRelativeTime(createdAt, now),
            )}
            onPress={() => navigation.navigate('AdminCorrection', { correctionId: id })}
          />
        )}
      />
    </FixedScreen>
  );
}
