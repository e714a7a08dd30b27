import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, ListCard, Row, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { formatKcal } from '../../../i18n/formatMeals';
import type { MealTarget } from '../../../navigation/params/meals';
import { useAppNavigation } from '../../../navigation/routes';
import { SLOT_ICONS } from '../slotIcons';
import { EntryRow } from './EntryRow';
import { RepeatMealRow } from './RepeatMealRow';

interface MealCardProps {
  target: MealTarget;
  entries: readonly MealEntry[];
  previousDayEntries: readonly MealEntry[];
  onOpenEntry: (entry: MealEntry) => void;
  onDeleteEntry: (entry: MealEntry) => unknown;
  onCopyMeal: (entries: readonly MealEntry[]) => void;
}

export function MealCard({
  target,
  entries,
  previousDayEntries,
  onOpenEntry,
  onDeleteEntry,
  onCopyMeal,
}: MealCardProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const navigation = useAppNavigation();
  const slotName = t(`slotNames.${target.slot}`);
  const hasEntries = entries.length > 0;
  return (
    <ListCard>
      <Row gap="xxs" style={styles.header}>
        <Row gap="sm" isFlexible isWrapping>
          <Icon name={SLOT_ICONS[target.slot]} color="accentText" size={22} />
          <Text variant="cardTitle" role="heading">
            {t(`common:mealSlots.${target.slot}`)}
          </Text>
          {hasEntries && (
            <Text variant="caption">{formatKcal(getDayTotals(entries).macros.kcal)}</Text>
          )}
        </Row>
        {hasEntries && (
          <IconButton
            icon="copy-outline"
            variant="muted"
            label={t('today.copyMeal', { slot: slotName })}
            onPress={() => onCopyMeal(entries)}
          />
        )}
        <IconButton
          icon="add"
          variant="tinted"
          label={t('today.logSlot', { slot: slotName })}
          onPress={() => navigation.navigate('LogMeal', target)}
        />
      </Row>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          onPress={() => onOpenEntry(entry)}
          onDelete={() => onDeleteEntry(entry)}
        />
      ))}
      {!hasEntries && previousDayEntries.length > 0 && (
        <RepeatMealRow target={target} previousDayEntries={previousDayEntries} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
