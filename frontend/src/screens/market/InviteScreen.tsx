import { hasTrainerAccess } from '@fuelmark/domain/accounts';
import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Header, IconTile, Inset, Screen, Stack, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../hooks/accounts/useUser';
import { useNow } from '../../hooks/app/useClock';
import { useInviteLink } from '../../hooks/invites/useInviteLink';
import { InviteCodeForm } from './InviteCodeForm';
import { InviterCard } from './InviterCard';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('market');
  const user = useUser();
  const isEarningShare = hasTrainerAccess(user, useNow());
  const { code, url, shareLink } = useInviteLink();
  return (
    <Screen
      header={<Header title={t('invite.title')} />}
      footer={<Button icon="share-outline" label={t('invite.share')} onPress={shareLink} />}
    >
      <Card gap="lg">
        <Stack gap="sm" align="center" style={styles.introduction}>
          <IconTile icon="gift" size={72} isRound />
          <Text variant="heading" role="heading" align="center">
            {t('invite.heading')}
          </Text>
          <Text color="secondaryText" align="center">
            {isEarningShare
              ? t('invite.trainerMessage', { percent: REFERRAL_PERCENT })
              : t('invite.message')}
          </Text>
        </Stack>
        <Inset gap="xs">
          <Text variant="label" align="center">
            {t('invite.ownCode')}
          </Text>
          <Text
            variant="title"
            align="center"
            selectable
            maxFontSizeMultiplier={1.3}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="caption" selectable align="center">
            {url}
          </Text>
        </Inset>
      </Card>
      {user.referredByCode ? <InviterCard code={user.referredByCode} /> : <InviteCodeForm />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.sm },
  code: { letterSpacing: 3 },
});
