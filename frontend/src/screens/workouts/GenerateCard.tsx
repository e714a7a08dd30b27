import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../components/ui';
import { colors, heights, radii, spacing } from '../../constants/theme';
import { useProGate } from '../../hooks/pro/useProGate';
import { useAppNavigation } from '../../navigation/routes';

export function GenerateCard(): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const { runWithPro } = useProGate();
  return (
    <Touchable
      label={t('train.generateTitle')}
      accessibilityHint={t('train.generateMessage')}
      onPress={() => runWithPro(() => navigation.navigate('Generate'))}
    >
      <LinearGradient
        colors={[colors.accentText, colors.accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.card}
      >
        <Row justify="space-between">
          <Row gap="xs" style={styles.badge}>
            <Icon name="sparkles" size={13} color="accentText" />
            <Text variant="badge" color="accentText">
              {t('common:plans.pro')}
            </Text>
          </Row>
          <Icon name="arrow-forward" size={24} color="onAccent" />
        </Row>
        <Stack gap="none">
          <Text variant="heading" color="onAccent">
            {t('train.generateTitle')}
          </Text>
          <Text variant="control" color="onAccent">
            {t('train.generateMessage')}
          </Text>
        </Stack>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  badge: {
    minHeight: heights.badge,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.full,
    backgroundColor: colors.onAccent,
  },
});
