import type { ProgramSummary } from '@fuelmark/domain/programs';
import { type ClientSummary, type Dashboard, findAssignedProgram } from '@fuelmark/domain/trainers';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, FixedScreen, List, Section } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useAssignProgramMutation } from '../../../hooks/trainers/usePrograms';
import { NoClientsState } from '../EmptyStates';
import { useCloseWithToast } from '../../../hooks/app/useCloseWithToast';
import { OptionRow } from './OptionRow';
import { ProgramField } from './ProgramField';
import { StartDateField } from './StartDateField';

interface AssignmentFormProps {
  header: ReactNode;
  dashboard: Dashboard;
  initialProgram: ProgramSummary;
  initialClientIds: string[];
}

export function AssignmentForm({
  header,
  dashboard: { clients, programs },
  initialProgram,
  initialClientIds,
}: AssignmentFormProps): ReactElement {
  const { t } = useTranslation('trainers');
  const closeWithToast = useCloseWithToast();
  const assignProgram = useAssignProgramMutation();
  const [program, setProgram] = useState(initialProgram);
  const [startDate, setStartDate] = useState(useToday());
  const [selectedIds, setSelectedIds] = useState(initialClientIds);
  // A selected client can end their link while the form is open.
  const clientIds = selectedIds.filter((id) => clients.some((client) => client.id === id));

  function submitAssignment(): void {
    assignProgram.mutate(
      { clientIds, assignment: { programId: program.id, startDate } },
      { onSuccess: () => closeWithToast(t('assign.assigned', { name: program.name })) },
    );
  }

  function renderClient({ id, username, assignment }: ClientSummary): ReactElement {
    const isSelected = clientIds.includes(id);
    const name = findAssignedProgram(programs, assignment)?.name;
    return (
      <OptionRow
        role="checkbox"
        title={username}
        subtitle={
          name
            ? t(isSelected ? 'assign.replaces' : 'assign.current', { name })
            : t('clients.noProgram')
        }
        leading={<Avatar username={username} />}
        isSelected={isSelected}
        onPress={() =>
          setSelectedIds(
            isSelected ? clientIds.filter((other) => other !== id) : [...clientIds, id],
          )
        }
      />
    );
  }

  return (
    <FixedScreen
      header={header}
      footer={
        <Button
          label={t('assign.submit', { count: clientIds.length })}
          isDisabled={clientIds.length === 0}
          isLoading={assignProgram.isPending}
          onPress={submitAssignment}
        />
      }
    >
      <List
        items={clients}
        renderItem={renderClient}
        header={
          <>
            <ProgramField programs={programs} value={program} onChange={setProgram} />
            <StartDateField weeks={program.weeks} startDate={startDate} onChange={setStartDate} />
            <Section title={t('dashboard.tabs.clients')} />
          </>
        }
        empty={<NoClientsState />}
      />
    </FixedScreen>
  );
}
