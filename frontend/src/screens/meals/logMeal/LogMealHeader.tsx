import { MEAL_SLOTS, type MealSlot } from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, Button, Header, Icon, Row, Text, Touchable } from '../../../components/ui';
import { heights } from '../../../constants/theme';
import { useToday } from '../../../hooks/app/useClock';
import { formatRelativeDate } from '../../../i18n/format';
import type { MealTarget } from '../../../navigation/params/meals';
import { useAppNavigation } from '../../../navigation/routes';
import { SLOT_ICONS } from '../slotIcons';

interface LogMealHeaderProps {
  target: MealTarget;
  onChangeSlot: (slot: MealSlot) => void;
}

export function LogMealHeader({ target, onChangeSlot }: LogMealHeaderProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const [isChoosingSlot, setIsChoosingSlot] = useState(false);
  const slotName = t(`common:mealSlots.${target.slot}`);
  return (
    <>
      <Header
        backAction="close"
        trailing={
          <Button
            variant="link"
            label={t('quickAdd.title')}
            onPress={() => navigation.navigate('QuickAdd', target)}
          />
        }
      >
        <Touchable
          label={t('search.changeSlot', { slot: slotName })}
          onPress={() => setIsChoosingSlot(true)}
          style={styles.title}
        >
          <Text variant="caption">
            {target.date === today ? t('logMeal') : formatRelativeDate(target.date, today)}
          </Text>
          <Row gap="xs">
            <Text variant="cardTitle">{slotName}</Text>
            <Icon name="chevron-down" size={16} color="accentText" />
          </Row>
        </Touchable>
      </Header>
      {isChoosingSlot && (
        <ActionSheet
          title={t('search.chooseSlot')}
          actions={MEAL_SLOTS.map((slot) => ({
            label: t(`common:mealSlots.${slot}`),
            icon: SLOT_ICONS[slot],
            onPress: () => onChangeSlot(slot),
          }))}
          onClose={() => setIsChoosingSlot(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: heights.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
