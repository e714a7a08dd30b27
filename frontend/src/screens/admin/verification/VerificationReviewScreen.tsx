import type { VerificationRequest } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileAboutCard, ProfileHeading } from '../../../components/directory/ProfileSections';
import { Card, Header, Notice, QueryScreen, Row, Screen, Text } from '../../../components/ui';
import { useVerificationQuery } from '../../../hooks/admin/useVerificationReviews';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { ReviewButtons } from './ReviewButtons';

export function VerificationReviewScreen({
  route,
}: ScreenProps<'AdminVerification'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'verifications' });
  const verificationQuery = useVerificationQuery(route.params.userId);
  return (
    <QueryScreen title={t('reviewTitle')} query={verificationQuery}>
      {({ request, profile }) => (
        <Screen
          header={<Header title={t('reviewTitle')} />}
          footer={request.state !== 'rejected' && <ReviewButtons request={request} />}
        >
          <ProfileHeading profile={profile} />
          {request.rejection && (
            <Notice
              icon="close-circle"
              color="danger"
              message={t(request.rejection.isRevocation ? 'revokedReason' : 'rejectedReason', {
                reason: request.rejection.reason,
              })}
            />
          )}
          <CredentialsCard request={request} />
          <ProfileAboutCard profile={profile} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function CredentialsCard({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'verifications' });
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label" role="heading">
          {t('credentials')}
        </Text>
        <Text variant="caption">
          {t('sent', { date: formatDate(request.submittedAt, 'fullDate') })}
        </Text>
      </Row>
      <Text selectable>{request.credentials}</Text>
      <PhotoThumbnail mediaKey={request.evidencePhotoKey} title={t('evidence')} />
    </Card>
  );
}
