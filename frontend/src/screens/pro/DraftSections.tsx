import { listWorkoutSections } from '@fuelmark/domain/pro';
import type { GeneratedWorkout, WorkoutBlock } from '@fuelmark/domain/workouts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ListCard, Row, Section, Text } from '../../components/ui';
import { SECTION_COLORS } from '../../components/workouts/ExerciseIcon';
import { WorkoutBlockRow } from '../../components/workouts/WorkoutBlockRow';
import { colors, durations, radii } from '../../constants/theme';
import { formatMinutes, formatRest } from '../../i18n/formatWorkout';

interface DraftSectionsProps {
  workout: GeneratedWorkout;
  renderBlockAction: (block: WorkoutBlock, blockIndex: number) => ReactNode;
}

export function DraftSections({ workout, renderBlockAction }: DraftSectionsProps): ReactElement {
  const { t } = useTranslation('pro');
  const sections = listWorkoutSections(workout);
  const finish = t(`generate.finishes.${workout.inputs.finish}`);
  return (
    <>
      <Row gap="xs" aria-hidden>
        {sections.map(({ section, minutes }) => (
          <View
            key={section}
            style={[
              styles.timeShare,
              { flex: minutes, backgroundColor: colors[SECTION_COLORS[section]] },
            ]}
          />
        ))}
      </Row>
      {sections.map(({ section, blocks, minutes }) => (
        <Section
          key={section}
          title={t(`workout.sections.${section}`, { finish })}
          titleColor={SECTION_COLORS[section]}
          trailing={<Text variant="caption">{formatMinutes(minutes)}</Text>}
        >
          <ListCard>
            {blocks.map((block) => (
              <Animated.View key={block.exerciseId} entering={FadeIn.duration(durations.short)}>
                <WorkoutBlockRow
                  block={block}
                  note={formatRest(block.restSeconds)}
                  trailing={renderBlockAction(block, workout.blocks.indexOf(block))}
                />
              </Animated.View>
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ timeShare: { height: 6, borderRadius: radii.full } });
