import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { useIsSingleColumn } from '../../hooks/app/useIsSingleColumn';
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
  /** In a single column it moves above the text. */
  leading?: ReactNode;
  /** Badges and figures. With large text they move under the text. */
  detail?: ReactNode;
  /** Also moves `detail` under the text on a narrow screen. */
  isDetailWide?: boolean;
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode;
  /** A trailing control with text. With large text it moves under the row. */
  action?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  detail,
  isDetailWide = false,
  trailing,
  action,
  onPress,
  hasChevron,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isLeadingStacked = useIsSingleColumn();
  const isDetailStacked = hasLargeText || (isCompact && isDetailWide);
  const isActionStacked = hasLargeText && Boolean(action);
  const contentStyle = [styles.content, isActionStacked && styles.fullWidth];
  const content = (
    <>
      {!isLeadingStacked && leading}
      <Stack gap="xxs" isFlexible>
        {isLeadingStacked && leading ? <Row>{leading}</Row> : null}
        <Text variant="row" color={titleColor} numberOfLines={isCompact ? undefined : 3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isDetailStacked && detail ? (
          <Row gap="sm" isWrapping style={styles.stackedDetail}>
            {detail}
          </Row>
        ) : null}
      </Stack>
      {!isDetailStacked && detail}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  return (
    <Row gap="sm" isWrapping={isActionStacked}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={subtitle}
          onPress={onPress}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
      {isActionStacked ? <Row style={styles.stackedAction}>{action}</Row> : action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackedDetail: { marginTop: spacing.xs },
  stackedAction: { marginTop: -spacing.sm, marginBottom: spacing.md },
  fullWidth: { minWidth: '100%' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
});
