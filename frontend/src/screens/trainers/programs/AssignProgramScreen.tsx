import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen } from '../../../components/ui';
import { useDashboardQuery } from '../../../hooks/trainers/useDashboard';
import type { ScreenProps } from '../../../navigation/routes';
import { NoProgramsState } from '../EmptyStates';
import { useBuildProgramAction } from '../useBuildProgramAction';
import { AssignmentForm } from './AssignmentForm';

export function AssignProgramScreen({ route }: ScreenProps<'AssignProgram'>): ReactElement {
  const { t } = useTranslation('trainers');
  const { programId, clientId } = route.params;
  const query = useDashboardQuery();
  const buildProgramAction = useBuildProgramAction();
  const header = <Header title={t('assign.title')} backAction="close" />;
  const programs = query.data?.programs ?? [];
  const initialProgram = programs.find(({ id }) => id === programId) ?? programs[0];

  if (!query.data || !initialProgram) {
    return (
      <Screen header={header}>
        <QueryView query={query}>{() => <NoProgramsState action={buildProgramAction} />}</QueryView>
      </Screen>
    );
  }
  return (
    <AssignmentForm
      header={header}
      dashboard={query.data}
      initialProgram={initialProgram}
      initialClientIds={clientId ? [clientId] : []}
    />
  );
}
