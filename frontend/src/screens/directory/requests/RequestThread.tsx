import type { ContactRequest } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Inset, Text } from '../../../components/ui';
import { useUser } from '../../../hooks/accounts/useUser';

const STATUS_STYLES = {
  open: { icon: 'time', color: 'warning' },
  answered: { icon: 'chatbubble', color: 'success' },
  declined: { icon: 'close-circle', color: 'silver' },
} as const;

export function RequestStatusBadge({ status }: Pick<ContactRequest, 'status'>): ReactElement {
  const { t } = useTranslation('directory');
  return <Badge label={t(`requests.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}

/** The message and its reply. */
export function RequestThread({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const isRecipient = useUser().id === request.recipientId;
  return (
    <>
      <Text selectable>{request.message}</Text>
      {request.reply ? (
        <Inset gap="xs">
          <Text variant="captionStrong" color="secondaryText">
            {isRecipient ? t('yourReply') : t('replyFrom', { name: request.recipientName })}
          </Text>
          <Text selectable>{request.reply}</Text>
        </Inset>
      ) : null}
    </>
  );
}
