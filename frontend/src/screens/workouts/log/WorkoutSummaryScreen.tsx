import { workoutLogsCollection } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button, ButtonRow, Header, IconTile, Screen, Stack, Text } from '../../../components/ui';
import { durations } from '../../../constants/theme';
import { useToday } from '../../../hooks/app/useClock';
import { useSyncedRecord } from '../../../hooks/sync/useSyncedRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { WorkoutQueryView } from '../WorkoutQueryView';
import { LogDetails } from './LogDetails';
import { LogMenuButton } from './LogMenuButton';

export function WorkoutSummaryScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutSummary'>): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const query = useSyncedRecord(workoutLogsCollection, route.params.logId);
  const today = useToday();
  const returnToTabs = (): void => navigation.popToTop();

  function composePost(): void {
    navigation.popTo('Tabs', { screen: 'Feed' });
    navigation.navigate('ComposePost');
  }

  return (
    <Screen
      header={
        <Header
          backAction="close"
          onBack={returnToTabs}
          trailing={query.data && <LogMenuButton log={query.data} />}
        />
      }
      footer={
        <ButtonRow>
          {query.data?.date === today && (
            <Button
              variant="secondary"
              icon="people-outline"
              label={t('log.post')}
              onPress={composePost}
            />
          )}
          <Button label={t('common:done')} onPress={returnToTabs} />
        </ButtonRow>
      }
    >
      <WorkoutQueryView query={query}>
        {(log) => (
          <>
            <Stack align="center">
              <Animated.View entering={ZoomIn.duration(durations.fill)}>
                <IconTile icon="checkmark" color="success" size={72} isRound />
              </Animated.View>
              <Stack gap="xxs">
                <Text variant="title" role="heading" align="center">
                  {t('log.complete')}
                </Text>
                <Text color="secondaryText" align="center">
                  {log.title}
                </Text>
              </Stack>
            </Stack>
            <LogDetails log={log} />
          </>
        )}
      </WorkoutQueryView>
    </Screen>
  );
}
