import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  ListCard,
  Notice,
  QueryView,
  Screen,
  Section,
  SkeletonCards,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useDashboardQuery } from '../../../hooks/trainers/useDashboard';
import { useProgramDraft } from '../../../hooks/trainers/useProgramDrafts';
import { useProgramQuery } from '../../../hooks/trainers/usePrograms';
import type { ScreenProps } from '../../../navigation/routes';
import { ClientRow } from '../dashboard/ClientRow';
import { ProgramMenuButton } from './ProgramMenuButton';
import { ProgramOverview } from './ProgramOverview';

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>): ReactElement {
  const { t } = useTranslation('trainers');
  const { programId } = route.params;
  const query = useProgramQuery(programId);
  const { storedDraft } = useProgramDraft(programId);
  return (
    <Screen
      header={
        <Header
          title={t('programs.title')}
          trailing={query.data && <ProgramMenuButton program={query.data} />}
        />
      }
      footer={
        query.data && (
          <Button
            label={t('programs.assign')}
            onPress={() => navigation.navigate('AssignProgram', { programId })}
          />
        )
      }
    >
      {storedDraft && (
        <Notice
          icon="create"
          color="warning"
          message={t('programs.hasDraft')}
          action={{
            label: t('programs.continue'),
            onPress: () => navigation.navigate('ProgramBuilder', { initialDraft: storedDraft }),
          }}
        />
      )}
      <QueryView query={query} skeleton={<SkeletonCards heights={[140, 44, 200]} />}>
        {(program) => <ProgramOverview program={program} />}
      </QueryView>
      <AssignedClients programId={programId} />
    </Screen>
  );
}

function AssignedClients({ programId }: { programId: string }): ReactNode {
  const { t } = useTranslation('trainers');
  const today = useToday();
  const { clients = [], programs = [] } = useDashboardQuery().data ?? {};
  const assignedClients = clients.filter(({ assignment }) => assignment?.programId === programId);
  if (assignedClients.length === 0) return null;
  return (
    <Section title={t('clientCount', { count: assignedClients.length })}>
      <ListCard>
        {assignedClients.map((client) => (
          <ClientRow key={client.id} client={client} programs={programs} today={today} />
        ))}
      </ListCard>
    </Section>
  );
}
