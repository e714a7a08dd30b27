import type { Tier } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '../ui';

export const TIER_ICONS: Record<Tier, IconName> = {
  gold: 'flask',
  silver: 'ribbon',
  bronze: 'checkmark-circle',
  unverified: 'flag',
};

export function TierBadge({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`tiers.${tier}`)} icon={TIER_ICONS[tier]} color={tier} />;
}
