import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, ListCard, ListRow, Notice, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';

const BENEFITS = [
  { key: 'badge', icon: 'checkmark-circle', color: 'info' },
  { key: 'listing', icon: 'compass', color: 'accentText' },
  { key: 'requests', icon: 'mail', color: 'success' },
] as const;

export function VerificationIntro(): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'verification' });
  return (
    <>
      <Stack align="center" style={styles.heading}>
        <IconTile icon="shield-checkmark" color="info" size={88} isRound />
        <Text variant="title" role="heading" align="center">
          {t('introTitle')}
        </Text>
        <Text color="secondaryText" align="center">
          {t('introMessage')}
        </Text>
      </Stack>
      <ListCard>
        {BENEFITS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.message`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListCard>
      <Notice icon="document-text-outline" message={t('requirement')} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { padding: spacing.md } });
