import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heights, MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { MaxFontScaleContext, Text } from './Text';

const BACK_ICONS = { back: 'chevron-back', close: 'close', minimize: 'chevron-down' } as const;

interface HeaderProps {
  title?: string;
  /** A control in place of `title`. */
  children?: ReactNode;
  backAction?: keyof typeof BACK_ICONS;
  /** Default: navigates back. */
  onBack?: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  children,
  backAction = 'back',
  onBack,
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row gap="sm" style={styles.header}>
        <Row style={styles.side}>
          <IconButton
            icon={BACK_ICONS[backAction]}
            label={t(backAction)}
            onPress={onBack ?? navigation.goBack}
          />
        </Row>
        {title ? (
          <Text
            variant="cardTitle"
            role="heading"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        ) : (
          children
        )}
        <Row gap="none" justify="flex-end" style={[styles.side, styles.trailing]}>
          {trailing}
        </Row>
      </Row>
    </MaxFontScaleContext>
  );
}

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  caption?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, caption, trailing }: TabHeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" isWrapping style={styles.tabHeader}>
      <Stack gap="none">
        {caption ? <Text variant="caption">{caption}</Text> : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Stack>
      <Row gap="sm">{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  side: { flex: 1, minWidth: heights.touchTarget },
  trailing: { marginRight: spacing.xs },
  title: { maxWidth: '56%' },
  tabHeader: {
    minHeight: 64,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
