import { BUILDER_STEPS } from '@fuelmark/domain/programs';
import type { Dashboard } from '@fuelmark/domain/trainers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, QueryView, Section } from '../../../components/ui';
import type { Loadable } from '../../../hooks/data/loadable';
import { useProgramDrafts } from '../../../hooks/trainers/useProgramDrafts';
import { joinDetails } from '../../../i18n/format';
import { formatProgramSize } from '../../../i18n/formatProgram';
import { useAppNavigation } from '../../../navigation/routes';
import { NoProgramsState } from '../EmptyStates';

/** Drafts are on the device, so they are listed offline too. */
export function ProgramList({ query }: { query: Loadable<Dashboard> }): ReactElement {
  return (
    <>
      <Drafts />
      <QueryView query={query}>
        {(dashboard) =>
          dashboard.programs.length > 0 ? <SavedPrograms {...dashboard} /> : <NoProgramsState />
        }
      </QueryView>
    </>
  );
}

function Drafts(): ReactNode {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const drafts = useProgramDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('programs.drafts')}>
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.program.id}
            title={draft.program.name.trim() || t('programs.untitled')}
            subtitle={joinDetails(
              t('builder.progress', {
                number: BUILDER_STEPS.indexOf(draft.step) + 1,
                total: BUILDER_STEPS.length,
              }),
              t(`builder.steps.${draft.step}.title`),
            )}
            leading={<IconTile icon="create" color="warning" />}
            hasChevron
            onPress={() => navigation.navigate('ProgramBuilder', { initialDraft: draft })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function SavedPrograms({ programs, clients }: Dashboard): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  return (
    <Section title={t('programs.saved')}>
      <ListCard>
        {programs.map(({ id, name, weeks }) => {
          const count = clients.filter(({ assignment }) => assignment?.programId === id).length;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={joinDetails(
                formatProgramSize(weeks),
                count > 0 && t('clientCount', { count }),
              )}
              leading={<IconTile icon="calendar" />}
              hasChevron
              onPress={() => navigation.navigate('Program', { programId: id })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
