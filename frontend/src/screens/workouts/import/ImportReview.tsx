import { assignUnit, type WorkoutHistory } from '@fuelmark/domain/workoutImport';
import { LOAD_UNITS, type LoadUnit } from '@fuelmark/domain/workouts';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Header,
  ProgressBar,
  RadioChips,
  Screen,
  Text,
} from '../../../components/ui';
import { useImportHistoryMutation } from '../../../hooks/workouts/useWorkoutImport';
import { useAppNavigation } from '../../../navigation/routes';
import { ImportContents, ImportTotals } from './ImportPreview';

interface ImportReviewProps {
  history: WorkoutHistory;
  onChooseAnother: () => void;
}

/** Previews a parsed file, sends it, and reports the result. */
export function ImportReview({
  history: parsedHistory,
  onChooseAnother,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const [unit, setUnit] = useState<LoadUnit | null>(null);
  const [sentCount, setSentCount] = useState(0);
  const {
    data: addedCount,
    error,
    isPending,
    mutate: importHistory,
  } = useImportHistoryMutation(setSentCount);
  const history = useMemo(
    () => (unit ? assignUnit(parsedHistory, unit) : parsedHistory),
    [parsedHistory, unit],
  );
  const total = history.logs.length;
  const header = <Header title={t('import.title')} />;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (addedCount !== undefined) {
    const skippedCount = total - addedCount;
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('common:done')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Train' })}
          />
        }
      >
        <EmptyState
          icon="checkmark"
          color="success"
          title={t('import.done', { count: addedCount })}
          message={
            skippedCount > 0
              ? t('import.skipped', { count: skippedCount })
              : t('import.doneMessage')
          }
        />
      </Screen>
    );
  }

  const progressLabel = t('import.progress', { sentCount, total });
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={error} />
          {isPending && <ProgressBar label={progressLabel} progress={sentCount / total} />}
          <Button
            label={isPending ? progressLabel : t('import.submit', { count: total })}
            isLoading={isPending}
            isDisabled={history.needsUnit}
            onPress={() => importHistory(history)}
          />
        </>
      }
    >
      <ImportTotals history={history} />
      {parsedHistory.needsUnit && !isPending && (
        <Card gap="sm">
          <Text variant="cardTitle">{t('import.unitQuestion')}</Text>
          <Text variant="caption">{t('import.unitHint')}</Text>
          <RadioChips
            options={LOAD_UNITS}
            getLabel={(option) => t(`units.${option}`)}
            value={unit}
            onChange={setUnit}
          />
        </Card>
      )}
      {!history.needsUnit && <ImportContents history={history} />}
      <Button
        variant="link"
        label={t('import.chooseAnother')}
        isDisabled={isPending}
        onPress={onChooseAnother}
      />
    </Screen>
  );
}
