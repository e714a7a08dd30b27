import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/app/useIsCompact';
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

function Figure({ value, color }: Pick<Stat, 'value' | 'color'>): ReactElement {
  return (
    <Text variant={useIsCompact() ? 'compactFigure' : 'figure'} color={color}>
      {value}
    </Text>
  );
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
          <Figure value={value} color={color} />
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
  const isCompact = useIsCompact();
  const style = [styles.tile, !isCompact && styles.evenTile];
  const content = (
    <>
      <Row gap={isCompact ? 'xs' : 'sm'}>
        <Icon name={icon} color={color} size={18} />
        <Figure value={value} />
      </Row>
      <Text variant="caption">{label}</Text>
    </>
  );
  return onPress ? (
    <TouchableCard label={`${value} ${label}`} onPress={onPress} style={style}>
      {content}
    </TouchableCard>
  ) : (
    <Card accessible aria-label={`${value} ${label}`} style={style}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: spacing.none, padding: spacing.md },
  evenTile: { minWidth: '30%' },
});
