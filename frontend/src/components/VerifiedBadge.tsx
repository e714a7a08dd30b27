import type { Role } from '@fuelmark/domain/accounts';
import { isVerifiedRole } from '@fuelmark/domain/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './ui';

/** The check mark after a name. Renders nothing unless `role` is trainer or studio. */
export function VerifiedBadge({ role, size = 16 }: { role: Role; size?: number }): ReactNode {
  const { t } = useTranslation('community');
  if (!isVerifiedRole(role)) return null;
  return (
    <View accessible role="img" aria-label={t(`verified.${role}`)}>
      <Icon name="checkmark-circle" color="info" size={size} />
    </View>
  );
}
