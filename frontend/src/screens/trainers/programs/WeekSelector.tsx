import type { ProgramWeek } from '@fuelmark/domain/programs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../components/ui';
import { colors, getTint, heights, radii } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/app/useIsCompact';

interface WeekSelectorProps {
  weeks: readonly ProgramWeek[];
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
  /** Follows the last week. */
  children?: ReactNode;
}

/** Wraps instead of scrolling, so that a week that was just added or moved is always in view. */
export function WeekSelector({
  weeks,
  selectedIndex,
  onSelect,
  children,
}: WeekSelectorProps): ReactElement {
  const { t } = useTranslation('trainers');
  const isCompact = useIsCompact();
  return (
    <Row role="radiogroup" gap={isCompact ? 'xs' : 'sm'} isWrapping>
      {weeks.map((_, index) => (
        <Touchable
          key={index}
          role="radio"
          label={t('week', { number: index + 1 })}
          aria-checked={index === selectedIndex}
          haptic="selection"
          onPress={() => onSelect(index)}
          style={[styles.week, index === selectedIndex && styles.selected]}
        >
          <Text variant="control" color={index === selectedIndex ? 'accentText' : 'text'}>
            {t('weekShort', { number: index + 1 })}
          </Text>
        </Touchable>
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint('accent') },
});
