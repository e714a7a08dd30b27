import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Button } from '../../components/ui';
import { durations, getTint, radii, spacing } from '../../constants/theme';

/** Floats over the top of the list. */
export function NewPostsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Animated.View entering={FadeInUp.duration(durations.short)} style={styles.overlay}>
      <Button
        size="small"
        icon="arrow-up"
        label={t('feed.newPosts')}
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  button: { borderRadius: radii.full, boxShadow: `0 4px 16px ${getTint('black', 0.6)}` },
});
