import { getWeekIndex } from '@fuelmark/domain/programs';
import type { ActiveClientLink } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, LinkRow, ListCard, ListRow, Section } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useWebsiteLinks } from '../../../hooks/market/useWebsiteLinks';
import {
  useIsSubscribedTo,
  useSetSharingMutation,
  useThisWeekLogs,
} from '../../../hooks/trainers/useCoaching';
import { useStartProgramWorkout } from '../../../hooks/trainers/useStartProgramWorkout';
import { formatDate } from '../../../i18n/format';
import type { AssignedProgram } from '../../../services/trainers/trainerQueries';
import { PersonHeading } from '../PersonHeading';
import { ProgramWeeks } from '../programs/ProgramWeeks';
import { WeekPlanCard } from '../programs/WeekPlanCard';
import { LeaveTrainerButton } from './LeaveTrainerButton';
import { SharingSection } from './SharingSection';

interface TrainerDetailsProps {
  link: ActiveClientLink;
  program: AssignedProgram | null;
}

export function TrainerDetails({ link, program }: TrainerDetailsProps): ReactElement {
  const { t } = useTranslation('trainers');
  const { trainerId, trainerUsername: username } = link;
  const { openClientSubscription } = useWebsiteLinks();
  const isSubscribed = useIsSubscribedTo(trainerId);
  const setSharing = useSetSharingMutation();
  const date = formatDate(link.sharedFromDate, 'fullDate');
  return (
    <>
      <PersonHeading username={username} caption={t('myTrainer.since', { date })} />
      {program ? (
        <ProgramSections program={program} />
      ) : (
        <ListCard>
          <ListRow
            title={t('clients.noProgram')}
            subtitle={t('myTrainer.noProgramHint', { username })}
            leading={<IconTile icon="calendar" color="silver" />}
          />
        </ListCard>
      )}
      <SharingSection
        trainerUsername={username}
        sharing={setSharing.isPending ? setSharing.variables.sharing : link.sharing}
        footnote={t('myTrainer.scope', { date })}
        isDisabled={setSharing.isPending}
        onChange={(sharing) => setSharing.mutate({ trainerId, sharing })}
      />
      <ListCard>
        <LinkRow
          icon="card"
          title={t('myTrainer.subscription')}
          subtitle={t('myTrainer.subscriptionHint')}
          isDetailWide
          detail={
            isSubscribed && <Badge color="success" label={t('myTrainer.subscriptionActive')} />
          }
          onPress={() => openClientSubscription(trainerId)}
        />
      </ListCard>
      <LeaveTrainerButton link={link} />
    </>
  );
}

function ProgramSections({ program }: { program: AssignedProgram }): ReactElement {
  const { t } = useTranslation('trainers');
  const today = useToday();
  const logs = useThisWeekLogs();
  const startWorkout = useStartProgramWorkout();
  return (
    <>
      <WeekPlanCard program={program} logs={logs} onStart={startWorkout} />
      <Section title={t('myTrainer.fullProgram')}>
        <ProgramWeeks program={program} initialWeekIndex={getWeekIndex(program, today)} />
      </Section>
    </>
  );
}
