import { inviteCodeSchema } from '@fuelmark/domain/invites';
import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviterQuery } from '../../hooks/invites/useInviter';
import { usePendingInvite } from '../../hooks/invites/usePendingInvite';
import { joinDetails } from '../../i18n/format';
import { Button, Icon, TextField } from '../ui';
import { INVITE_CODE_INPUT } from './inviteCodeInput';

/** The sign-up form's optional code. The account receives it once it exists. */
export function PendingInviteField(): ReactElement {
  const { t } = useTranslation('market');
  const { code, setCode } = usePendingInvite();
  const { data: inviter } = useInviterQuery(code);
  const [isEditing, setIsEditing] = useState(false);

  if (!code && !isEditing) {
    return <Button variant="link" label={t('invite.addCode')} onPress={() => setIsEditing(true)} />;
  }

  function getError(): string | undefined {
    if (inviter === null) return t('errors.inviteCodeUnknown');
    const isMalformed = !isEditing && !inviteCodeSchema.safeParse(code).success;
    return isMalformed ? t('validation.inviteCodeFormat') : undefined;
  }

  return (
    <TextField
      {...INVITE_CODE_INPUT}
      label={t('invite.optionalCodeLabel')}
      autoFocus={isEditing}
      value={code}
      onChangeText={(text) => setCode(text.trimStart())}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      leading={inviter && <Icon name="checkmark-circle" color="success" />}
      hint={joinDetails(
        inviter && t('invite.invitedBy', { username: inviter.username }),
        inviter?.isEarningShare && t('invite.inviterEarns', { percent: REFERRAL_PERCENT }),
      )}
      error={getError()}
    />
  );
}
