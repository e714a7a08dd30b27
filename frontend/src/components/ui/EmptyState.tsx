import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} color={color} size={72} isRound />
      <Stack gap="xs" style={styles.text}>
        <Text variant="cardTitle" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  text: { alignSelf: 'stretch' },
});
