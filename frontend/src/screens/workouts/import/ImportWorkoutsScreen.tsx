import { IMPORT_SOURCES } from '@fuelmark/domain/workoutImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  ListCard,
  ListRow,
  RowIcon,
  Screen,
} from '../../../components/ui';
import { usePickHistoryMutation } from '../../../hooks/workouts/useWorkoutImport';
import { ImportReview } from './ImportReview';

export function ImportWorkoutsScreen(): ReactElement {
  const { t } = useTranslation('workouts');
  const { data: history, error, isPending, mutate: pickHistory, reset } = usePickHistoryMutation();
  if (history) return <ImportReview history={history} onChooseAnother={reset} />;
  return (
    <Screen
      header={<Header title={t('import.title')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            icon="document-text-outline"
            label={t('import.choose')}
            isLoading={isPending}
            onPress={() => pickHistory()}
          />
        </>
      }
    >
      <EmptyState
        icon="download-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <ListCard>
        {IMPORT_SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`import.sources.${source}`)}
            subtitle={t(`import.steps.${source}`)}
            leading={<RowIcon icon="share-outline" />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
