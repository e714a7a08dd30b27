import type { Specialty } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Icon, type IconName, Row, Text } from '../ui';

const SPECIALTY_ICONS: Record<Specialty, IconName> = {
  strength: 'barbell',
  muscle: 'trending-up',
  fatLoss: 'flame',
  endurance: 'bicycle',
  mobility: 'body',
  recovery: 'bandage',
  beginners: 'footsteps',
  teens: 'school',
  olderAdults: 'walk',
  pregnancy: 'heart',
  sports: 'trophy',
  groupClasses: 'people',
  yoga: 'leaf',
  pilates: 'accessibility',
  martialArts: 'flash',
  nutrition: 'nutrition',
};

export function SpecialtyTags({ specialties }: { specialties: Specialty[] }): ReactElement {
  const { t } = useTranslation('directory');
  return (
    <Row isWrapping style={styles.tags}>
      {specialties.map((specialty) => (
        <Row key={specialty} gap="xs" style={styles.tag}>
          <Icon name={SPECIALTY_ICONS[specialty]} size={14} color="accentText" />
          <Text variant="caption" color="text">
            {t(`specialties.${specialty}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { gap: spacing.sm - 2 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
});
