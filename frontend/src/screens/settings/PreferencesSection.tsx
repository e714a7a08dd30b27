import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { LinkRow, ListCard, ListRow, RowIcon, Section, SwitchRow } from '../../components/ui';
import { WeightUnitControl } from '../../components/workouts/WeightUnitControl';
import { useUpdateProfileMutation, useUser } from '../../hooks/accounts/useUser';
import { useHealthConnection } from '../../hooks/health/useHealthConnection';
import { useAppNavigation } from '../../navigation/routes';
import { showErrorToast } from '../../store/toast';

/** From Android 14 (API level 34), only the user can allow exact alarms, in Settings. */
const NEEDS_ALARM_PERMISSION = Platform.OS === 'android' && Platform.Version >= 34;

function openAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(showErrorToast);
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { hasAiConsent } = useUser();
  const updateProfile = useUpdateProfileMutation();
  const health = useHealthConnection();
  return (
    <Section title={t('sections.preferences')}>
      <ListCard>
        <LinkRow
          icon="person"
          color="info"
          title={t('aboutYou.title')}
          subtitle={t('aboutYou.summary')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <LinkRow
          icon="pie-chart"
          color="accentText"
          title={t('targets')}
          onPress={() => navigation.navigate('Targets')}
        />
        <ListRow
          title={t('weightUnit')}
          leading={<RowIcon icon="barbell" color="warning" />}
          action={
            <View style={styles.unitControl}>
              <WeightUnitControl />
            </View>
          }
        />
        {NEEDS_ALARM_PERMISSION && (
          <LinkRow
            icon="alarm"
            title={t('timerAlerts.title')}
            subtitle={t('timerAlerts.summary')}
            onPress={openAlarmSettings}
          />
        )}
        <SwitchRow
          title={t('health.title')}
          subtitle={t(`health.${health.status}`)}
          leading={<RowIcon icon="footsteps" color="success" />}
          value={health.status === 'connected'}
          isDisabled={health.isConnecting}
          onChange={(isOn) => (isOn ? health.connectHealth() : health.disconnectHealth())}
        />
        <SwitchRow
          title={t('aiConsent.title')}
          subtitle={t('aiConsent.summary')}
          leading={<RowIcon icon="sparkles" color="accentText" />}
          value={
            updateProfile.isPending ? Boolean(updateProfile.variables.hasAiConsent) : hasAiConsent
          }
          onChange={(isOn) => updateProfile.mutate({ hasAiConsent: isOn })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ unitControl: { width: 112 } });
