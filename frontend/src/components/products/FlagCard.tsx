import type { FlaggedAdditive } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';

interface FlagCardProps {
  additive: FlaggedAdditive;
  isInitiallyExpanded?: boolean;
}

export function FlagCard({ additive, isInitiallyExpanded = true }: FlagCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [code] = additive.codes;
  return (
    <Card>
      <Touchable
        label={additive.name}
        accessibilityHint={additive.note}
        aria-expanded={isExpanded}
        hitSlop={spacing.sm}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <Row gap="sm">
          <Text variant="cardTitle" isFlexible>
            {additive.name}
            {code ? <Text variant="caption" style={styles.code}>{`  E${code}`}</Text> : null}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
        </Row>
        <Text variant="caption">{additive.note}</Text>
      </Touchable>
      {isExpanded &&
        additive.sources.map(({ body, status, citation }) => (
          <Row key={body + status} accessible align="flex-start">
            <Stack align="center" style={styles.regulator}>
              <Text variant="badge">{body}</Text>
            </Stack>
            <Stack gap="xxs" isFlexible>
              <Text variant="control" style={styles.status}>
                {status}
              </Text>
              <Text variant="caption">{citation}</Text>
            </Stack>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  code: { fontWeight: '400' },
  status: { fontWeight: '500' },
  regulator: {
    minWidth: 48,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.track,
  },
});
