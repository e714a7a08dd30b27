import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, SegmentedControl, Stack, Text } from '../../components/ui';
import { getTint, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { Logo } from './Logo';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const isCompact = useIsCompact();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signUp');
  return (
    <Screen
      backdrop={
        <LinearGradient
          colors={[getTint('accent', 0.2), getTint('accent', 0)]}
          style={styles.glow}
        />
      }
    >
      <Stack gap="sm" align="center" style={!isCompact && styles.brand}>
        <Stack gap="sm" align="center" style={isCompact && styles.compactName}>
          <Logo size={isCompact ? 40 : 84} />
          <Text variant={isCompact ? 'title' : 'display'} role="heading">
            {t('common:appName')}
          </Text>
        </Stack>
        <Text color="secondaryText" align="center">
          {t('tagline')}
        </Text>
      </Stack>
      <SegmentedControl
        options={MODES}
        getLabel={(option) => t(option)}
        value={mode}
        onChange={setMode}
      />
      {/* Both forms stay mounted, so that switching loses nothing that was typed. */}
      <Stack style={mode !== 'signIn' && styles.hidden}>
        <SignInForm />
      </Stack>
      <Stack style={mode !== 'signUp' && styles.hidden}>
        <SignUpForm />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
  brand: { paddingVertical: spacing.lg },
  compactName: { flexDirection: 'row' },
  hidden: { display: 'none' },
});
