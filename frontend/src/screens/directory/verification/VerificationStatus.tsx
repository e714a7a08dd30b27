import type { VerificationRequest } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Inset, Row, Stack, Text } from '../../../components/ui';
import { getTint } from '../../../constants/theme';
import { formatDate } from '../../../i18n/format';

const STATE_STYLES = {
  pending: { icon: 'time', color: 'warning' },
  approved: { icon: 'checkmark-circle', color: 'info' },
  rejected: { icon: 'close-circle', color: 'danger' },
} as const;

export function VerificationStatus({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'verification' });
  const { state, rejection, submittedAt } = request;
  const { icon, color } = STATE_STYLES[state];
  return (
    <Card aria-live="polite" style={{ borderColor: getTint(color, 0.4) }}>
      <Row>
        <IconTile icon={icon} color={color} size={52} isRound />
        <Stack gap="xxs" isFlexible>
          <Text variant="heading" role="heading" color={color}>
            {t(rejection?.isRevocation ? 'revokedTitle' : `${state}Title`)}
          </Text>
          <Text>{t(`${state}Message`, { date: formatDate(submittedAt, 'monthDay') })}</Text>
        </Stack>
      </Row>
      {rejection && (
        <Inset gap="xs">
          <Text variant="label">{t('reason')}</Text>
          <Text selectable>{rejection.reason}</Text>
        </Inset>
      )}
    </Card>
  );
}
