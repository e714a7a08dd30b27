import {
  DISTANCE_UNITS,
  type DraftExercise,
  formatSetField,
  getSetNumber,
  listPreviousSets,
} from '@fuelmark/domain/workoutDrafts';
import { type LoggedSet, type SetField, TRACKED_FIELDS } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { formatNumber } from '../../../i18n/format';
import { columnStyles, MAX_CELL_FONT_SCALE } from './columnStyles';
import type { EditorActions } from './editorActions';
import { SetRow } from './SetRow';

interface SetTableProps {
  exercise: DraftExercise;
  lastSets: readonly LoggedSet[];
  actions: EditorActions;
}

/** "22.5 × 10", or a dash. */
function formatPreviousSet(
  set: LoggedSet | null | undefined,
  { tracking, unit }: DraftExercise,
): string {
  const texts = TRACKED_FIELDS[tracking].map((field) => set && formatSetField(set, field, unit));
  return (
    texts.filter(Boolean).join(tracking === 'distanceAndTime' ? ' · ' : ' × ') || formatNumber(null)
  );
}

export function SetTable({ exercise, lastSets, actions }: SetTableProps): ReactElement {
  const { t } = useTranslation('workouts');
  const isCompact = useIsCompact();
  const { key, name, tracking, unit, sets } = exercise;
  const fields = TRACKED_FIELDS[tracking];
  const hasChecklist = actions.checklist !== null;
  const hasCountdown = hasChecklist && fields.includes('seconds');
  const usedColumnCount = fields.length + Number(hasCountdown);
  const hasPrevious = hasChecklist && usedColumnCount < (isCompact ? 2 : 3);
  const previousSets = listPreviousSets(exercise, lastSets);
  const initialSets = sets.map(({ initial }) => initial);
  const currentSet = sets.find(({ isCompleted }) => !isCompleted);
  const fieldTitles: Record<SetField, string> = {
    load: t(`units.${unit}`),
    distance: t(`units.${DISTANCE_UNITS[unit]}`),
    reps: t('sets.reps'),
    seconds: t('sets.seconds'),
  };
  return (
    <Stack gap="none">
      <Row aria-hidden style={[columnStyles.row, { paddingBottom: spacing.xs }]}>
        <ColumnTitle title={t('sets.set')} style={columnStyles.control} />
        {hasPrevious && <ColumnTitle title={t('sets.previous')} style={columnStyles.previous} />}
        {fields.map((field) => (
          <ColumnTitle key={field} title={fieldTitles[field]} style={columnStyles.input} />
        ))}
        {hasCountdown && <Stack style={columnStyles.control} />}
        {hasChecklist && <Stack style={columnStyles.control} />}
      </Row>
      {sets.map((set, index) => (
        <SetRow
          key={set.key}
          exerciseKey={key}
          set={set}
          label={t('sets.label', { name, number: index + 1 })}
          number={getSetNumber(initialSets, index)}
          fields={fields}
          unit={unit}
          previousText={hasPrevious ? formatPreviousSet(previousSets[index], exercise) : null}
          isCurrent={set === currentSet}
          isOnlySet={sets.length === 1}
          actions={actions}
        />
      ))}
    </Stack>
  );
}

function ColumnTitle({ title, style }: { title: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="badge"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={style}
    >
      {title}
    </Text>
  );
}
