import { type Earnings, REFERRAL_PERCENT, REFERRAL_STATES } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteLink } from '../../hooks/invites/useInviteLink';
import { useEarningsQuery, useOwnReferralsQuery } from '../../hooks/referrals/useReferrals';
import { formatMoney } from '../../i18n/formatMoney';
import { useAppNavigation } from '../../navigation/routes';
import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Section,
  SkeletonCards,
  Stack,
  StatStrip,
  Text,
} from '../ui';
import { NoReferralsState } from './NoReferralsState';
import { REFERRAL_STATE_COLORS, ReferralRow } from './ReferralRow';

const RECENT_REFERRAL_COUNT = 5;

/** The signed-in trainer's referral link, totals and latest shares. It does not scroll by itself. */
export function EarningsPanel(): ReactElement {
  const earningsQuery = useEarningsQuery();
  return (
    <Stack>
      <ReferralLinkCard />
      <QueryView query={earningsQuery} skeleton={<SkeletonCards heights={[104, 220]} />}>
        {(earnings) =>
          earnings.length === 0 ? (
            <NoReferralsState />
          ) : (
            <>
              {earnings.map((totals) => (
                <TotalsCard key={totals.id} totals={totals} />
              ))}
              <RecentReferrals />
            </>
          )
        }
      </QueryView>
    </Stack>
  );
}

function ReferralLinkCard(): ReactElement {
  const { t } = useTranslation('market');
  const { code, shareLink } = useInviteLink();
  return (
    <ListCard>
      <ListRow
        title={t('earnings.link')}
        subtitle={t('earnings.linkHint', { code, percent: REFERRAL_PERCENT })}
        leading={<IconTile icon="link" />}
        action={
          <Button
            variant="secondary"
            size="small"
            label={t('earnings.share')}
            onPress={shareLink}
          />
        }
      />
    </ListCard>
  );
}

function TotalsCard({ totals }: { totals: Earnings }): ReactElement {
  const { t } = useTranslation('market');
  return (
    <Card gap="sm">
      <Text variant="label">{totals.id}</Text>
      <StatStrip
        stats={REFERRAL_STATES.map((state) => ({
          value: formatMoney(totals[state], totals.id),
          label: t(`earnings.states.${state}`),
          color: REFERRAL_STATE_COLORS[state],
        }))}
      />
    </Card>
  );
}

function RecentReferrals(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const referralsQuery = useOwnReferralsQuery(RECENT_REFERRAL_COUNT);
  return (
    <Section
      title={t('earnings.recent')}
      trailing={
        referralsQuery.hasNextPage && (
          <Button
            variant="link"
            label={t('common:seeAll')}
            onPress={() => navigation.navigate('Referrals')}
          />
        )
      }
    >
      <QueryView query={referralsQuery}>
        {(referrals) => (
          <ListCard>
            {referrals.map((referral) => (
              <ReferralRow key={referral.id} referral={referral} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
