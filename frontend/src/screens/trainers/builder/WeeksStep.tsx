import {
  appendWeek,
  duplicateWeek,
  findWorkout,
  MAX_WEEKS_PER_PROGRAM,
  moveWeek,
  type ProgramContent,
  removeWeek,
} from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, IconButton, ListCard, Row, Text } from '../../../components/ui';
import { WeekSelector } from '../programs/WeekSelector';
import { EditableDay } from './EditableDay';
import { listMoveActions } from './listMoveActions';
import type { ProgramEditor } from './useProgramEditor';

export function WeeksStep({ editor }: { editor: ProgramEditor }): ReactElement {
  const { t } = useTranslation('trainers');
  const { program } = editor;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const weekCount = program.weeks.length;
  const weekIndex = Math.min(selectedIndex, weekCount - 1);
  const name = t('week', { number: weekIndex + 1 });
  const canAddWeek = weekCount < MAX_WEEKS_PER_PROGRAM;

  function changeWeeks(changedProgram: ProgramContent, nextIndex: number): void {
    editor.setProgram(changedProgram);
    setSelectedIndex(nextIndex);
  }

  const moveSelectedWeek = (toIndex: number): void =>
    changeWeeks(moveWeek(program, weekIndex, toIndex), toIndex);

  function removeWithUndo(): void {
    changeWeeks(removeWeek(program, weekIndex), weekIndex);
    editor.offerUndo(t('builder.removed', { name }));
  }

  return (
    <>
      <WeekSelector weeks={program.weeks} selectedIndex={weekIndex} onSelect={setSelectedIndex}>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('builder.addWeek')}
          isDisabled={!canAddWeek}
          haptic="light"
          onPress={() => changeWeeks(appendWeek(program), weekCount)}
        />
      </WeekSelector>
      <ListCard>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="cardTitle" role="heading" aria-live="polite">
            {name}
          </Text>
          <Row gap="xs">
            <Button
              variant="link"
              icon="copy-outline"
              label={t('programs.duplicate')}
              accessibilityLabel={t('builder.duplicateWeek')}
              isDisabled={!canAddWeek}
              onPress={() => changeWeeks(duplicateWeek(program, weekIndex), weekIndex + 1)}
            />
            {weekCount > 1 && (
              <IconButton
                icon="ellipsis-horizontal"
                variant="muted"
                label={t('optionsFor', { name })}
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </Row>
        </Row>
        {program.weeks[weekIndex]?.workoutIds.map((workoutId, dayIndex) => (
          <EditableDay
            key={dayIndex}
            editor={editor}
            day={{ weekIndex, dayIndex }}
            workout={findWorkout(program.workouts, workoutId)}
          />
        ))}
      </ListCard>
      {isMenuOpen && (
        <ActionSheet
          title={name}
          actions={[
            ...listMoveActions(weekIndex, weekCount, moveSelectedWeek),
            {
              label: t('builder.removeWeek'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: removeWithUndo,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
