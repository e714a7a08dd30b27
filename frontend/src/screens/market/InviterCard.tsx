import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { useInviterQuery, useReplaceInviteCode } from '../../hooks/invites/useInviter';
import { joinDetails } from '../../i18n/format';
import { showErrorToast } from '../../store/toast';

export function InviterCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { data: inviter } = useInviterQuery(code);
  const { replaceCode, isReplacing } = useReplaceInviteCode();
  return (
    <Section title={t('invite.inUse')}>
      <ListCard>
        <ListRow
          title={inviter ? t('invite.invitedBy', { username: inviter.username }) : code}
          subtitle={joinDetails(
            inviter && code,
            inviter?.isEarningShare && t('invite.inviterEarns', { percent: REFERRAL_PERCENT }),
            inviter === null && t('invite.inviterGone'),
          )}
          leading={
            inviter ? <Avatar username={inviter.username} /> : <IconTile icon="link" isRound />
          }
          action={
            <Button
              variant="link"
              label={t('common:remove')}
              accessibilityLabel={t('invite.remove')}
              isLoading={isReplacing}
              onPress={() => replaceCode(null).catch(showErrorToast)}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
