import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { Card, TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useEvenWrapStyle } from './useEvenWrapStyle';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Heavy figures over small captions, side by side. Each has the label "value label". */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const evenWrapStyle = useEvenWrapStyle(stats.length);
  return (
    <Row gap="sm" align="flex-start" isWrapping>
      {stats.map(({ value, label, color }) => (
        <Stack
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          gap="none"
          align="center"
          style={[styles.stat, evenWrapStyle]}
        >
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

interface StatTileProps extends Stat {
  icon: IconName;
  onPress?: () => unknown;
}

/** A small card with one figure. Put several in a wrapping Row. */
export function StatTile({ icon, value, label, color, onPress }: StatTileProps): ReactElement {
  const content = (
    <>
      <Row gap="sm">
        <Icon name={icon} color={color} size={18} />
        <Text variant="figure">{value}</Text>
      </Row>
      <Text variant="caption">{label}</Text>
    </>
  );
  return onPress ? (
    <TouchableCard label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      {content}
    </TouchableCard>
  ) : (
    <Card accessible aria-label={`${value} ${label}`} style={styles.tile}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  tile: { flexGrow: 1, minWidth: '30%', gap: spacing.none, padding: spacing.md },
});
