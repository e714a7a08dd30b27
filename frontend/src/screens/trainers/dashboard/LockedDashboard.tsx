import { getActivePlan } from '@fuelmark/domain/accounts';
import { REFERRAL_PERCENT } from '@fuelmark/domain/referrals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNow } from '../../../hooks/app/useClock';
import { useWebsiteLinks } from '../../../hooks/market/useWebsiteLinks';
import { useAppNavigation } from '../../../navigation/routes';

const FEATURES = [
  { name: 'clients', icon: 'people', color: 'info' },
  { name: 'programs', icon: 'calendar', color: 'success' },
  { name: 'earnings', icon: 'wallet', color: 'gold' },
] as const;

export function LockedDashboard(): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const { openTrainerPlan } = useWebsiteLinks();
  const user = useUser();
  const hasPlan = getActivePlan(user, useNow()) === 'trainer';
  const isVerified = user.role === 'trainer';
  const openVerification = (): void => navigation.navigate('Verification');
  const planHint = t(openTrainerPlan ? 'locked.planHint' : 'locked.planUnavailable');

  return (
    <Screen
      header={<Header title={t('dashboard.title')} />}
      footer={
        isVerified ? (
          openTrainerPlan && (
            <Button icon="open-outline" label={t('locked.getPlan')} onPress={openTrainerPlan} />
          )
        ) : (
          <Button label={t('locked.getVerified')} onPress={openVerification} />
        )
      }
    >
      <Stack align="center">
        <IconTile icon="clipboard" size={72} isRound />
        <Stack gap="xs">
          <Text variant="heading" align="center" role="heading">
            {t('locked.title')}
          </Text>
          <Text color="secondaryText" align="center">
            {t('locked.message')}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="none">
        {FEATURES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={t(`locked.features.${name}.title`, { percent: REFERRAL_PERCENT })}
            subtitle={t(`locked.features.${name}.text`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </Stack>
      <Section title={t('locked.requirements')}>
        <ListCard>
          <RequirementRow
            title={t('locked.verification')}
            subtitle={t(isVerified ? 'locked.approved' : 'locked.verificationHint')}
            isMet={isVerified}
            onResolve={openVerification}
          />
          <RequirementRow
            title={t('locked.plan')}
            subtitle={hasPlan ? t('locked.active') : planHint}
            isMet={hasPlan}
            onResolve={openTrainerPlan}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

interface RequirementRowProps {
  title: string;
  subtitle: string;
  isMet: boolean;
  onResolve: (() => void) | null;
}

function RequirementRow({ isMet, onResolve, ...texts }: RequirementRowProps): ReactElement {
  const canResolve = !isMet && onResolve !== null;
  return (
    <ListRow
      {...texts}
      leading={
        <Icon
          name={isMet ? 'checkmark-circle' : 'lock-closed'}
          color={isMet ? 'success' : 'secondaryText'}
          size={24}
        />
      }
      hasChevron={canResolve}
      onPress={canResolve ? onResolve : undefined}
    />
  );
}
