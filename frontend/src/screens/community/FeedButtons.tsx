import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Button, Icon, Text, Touchable } from '../../components/ui';
import { colors, durations, getTint, heights, radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';

export function DirectoryButton(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={t('feed.findTrainer')}
      onPress={() => navigation.navigate('Directory')}
      style={styles.directoryButton}
    >
      <Icon name="compass-outline" color="accentText" />
      <Text variant="control">{t('feed.findTrainer')}</Text>
    </Touchable>
  );
}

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
        style={styles.newPostsButton}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  directoryButton: {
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
  overlay: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  newPostsButton: { borderRadius: radii.full, boxShadow: `0 4px 16px ${getTint('black', 0.6)}` },
});
