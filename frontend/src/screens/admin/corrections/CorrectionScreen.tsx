import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Header,
  Notice,
  QueryScreen,
  RemovalButton,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import {
  type CorrectionReview,
  useCorrectionReviewQuery,
} from '../../../hooks/admin/useCorrections';
import { useNow } from '../../../hooks/app/useClock';
import { formatRelativeTime } from '../../../i18n/format';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { ProductLinkCard } from '../ProductLinkCard';
import { CorrectionMembers } from './CorrectionMembers';
import { LabelPhotos } from './LabelPhotos';
import { ProposedChanges } from './ProposedChanges';
import { TierPreview } from './TierPreview';
import { useCorrectionActions } from './useCorrectionActions';

export function CorrectionScreen({ route }: ScreenProps<'AdminCorrection'>): ReactElement {
  const { t } = useTranslation('admin');
  const reviewQuery = useCorrectionReviewQuery(route.params.correctionId);
  return (
    <QueryScreen title={t('corrections.reviewTitle')} query={reviewQuery}>
      {(review) => <CorrectionDetails {...review} />}
    </QueryScreen>
  );
}

function CorrectionDetails({ correction, product }: CorrectionReview): ReactElement {
  const { t } = useTranslation(['admin', 'scan', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const actions = useCorrectionActions(correction, navigation.goBack);
  const { id: correctionId, changes, reason, details, createdAt } = correction;
  const openEditor = (): void => navigation.navigate('AdminCorrectionEditor', { correctionId });

  return (
    <Screen
      header={
        <Header
          title={t('corrections.reviewTitle')}
          trailing={
            product &&
            changes && <Button variant="link" label={t('common:edit')} onPress={openEditor} />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('reject')}
            isLoading={actions.isRejecting}
            isDisabled={actions.isApproving}
            onPress={actions.rejectCorrection}
          />
          {product && (
            <Button
              label={t(changes ? 'approve' : 'corrections.editProduct')}
              isLoading={actions.isApproving}
              isDisabled={actions.isRejecting}
              onPress={changes ? () => actions.approveCorrection(null) : openEditor}
            />
          )}
        </ButtonRow>
      }
    >
      {product ? (
        <ProductLinkCard product={product} />
      ) : (
        <Notice message={t('corrections.removed')} />
      )}
      <Card gap="sm">
        <Row gap="sm" justify="space-between" isWrapping>
          <Badge
            label={t(`scan:report.reasons.${reason}`)}
            color={reason === 'inappropriate' ? 'danger' : 'info'}
          />
          <Text variant="caption">
            {t('corrections.reported', { time: formatRelativeTime(createdAt, now) })}
          </Text>
        </Row>
        {details ? <Text selectable>{details}</Text> : null}
      </Card>
      <LabelPhotos correctionId={correctionId} />
      {product && changes && (
        <>
          <ProposedChanges product={product} changes={changes} />
          <TierPreview product={product} changes={changes} />
        </>
      )}
      <CorrectionMembers correctionId={correctionId} />
      {product && (
        <RemovalButton
          label={t('corrections.remove')}
          title={t('corrections.removeTitle')}
          message={t('corrections.removeMessage', { name: product.name })}
          isLoading={actions.isRemoving}
          onConfirm={actions.removeProduct}
        />
      )}
    </Screen>
  );
}
