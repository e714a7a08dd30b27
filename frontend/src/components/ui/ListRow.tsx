import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'accessibilityHint'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Badges and figures. On a compact screen they move under the text. */
  detail?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  detail,
  trailing,
  onPress,
  hasChevron,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const content = (
    <>
      {leading}
      <Stack gap="xxs" isFlexible>
        <Text variant="row" color={titleColor} numberOfLines={isCompact ? undefined : 3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isCompact && detail ? (
          <Row gap="sm" isWrapping style={styles.stackedDetail}>
            {detail}
          </Row>
        ) : null}
      </Stack>
      {!isCompact && detail}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={subtitle}
          onPress={onPress}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackedDetail: { marginTop: spacing.xs },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
});
