import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, getTint, radii, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { getErrorMessage } from '../../i18n/messages';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** The icon's color. `danger` also tints the background. */
  color?: ColorName;
  action?: ButtonProps;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  color = 'info',
  action,
}: NoticeProps): ReactElement {
  const isActionStacked = useHasLargeText();
  const isError = color === 'danger';
  const button = action && <Button variant="link" {...action} />;
  return (
    <Stack gap="none" aria-live="polite" style={[styles.notice, isError && styles.error]}>
      <Row gap="sm">
        <Icon name={icon} color={color} />
        <Text
          variant="control"
          role={isError ? 'alert' : undefined}
          isFlexible
          style={styles.message}
        >
          {message}
        </Text>
        {!isActionStacked && button}
      </Row>
      {isActionStacked && button}
    </Stack>
  );
}

/** Shows a failed submit inside its form. Renders nothing without an `error`. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      icon="alert-circle"
      color="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  error: { backgroundColor: getTint('danger') },
  message: { paddingVertical: spacing.md - 2, fontWeight: '400' },
});
