import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, heights, radii, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** A labelled action in a tab's header. */
export function PillButton({ icon, label, onPress }: PillButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="accentText" />
      <Text variant="control">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
});
