import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, getTint, heights, radii, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'silver', icon }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: heights.badge,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
  },
});
