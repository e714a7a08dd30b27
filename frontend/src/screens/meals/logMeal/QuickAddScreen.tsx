import {
  buildFood,
  buildPortion,
  type ManualFood,
  manualFoodFormSchema,
  toManualFoodForm,
} from '@fuelmark/domain/meals';
import { hasKnownMacros, UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/forms/PhotoField';
import {
  Badge,
  Button,
  FormTextField,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Screen,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useClientId } from '../../../hooks/app/useClientId';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useLogMeal } from '../../../hooks/meals/useLogMeal';
import { useProGate } from '../../../hooks/pro/useProGate';
import { formatMealTarget } from '../../../i18n/formatMeals';
import type { ScreenProps } from '../../../navigation/routes';
import { MacroFields } from '../MacroFields';
import { SlotControl } from '../portion/SlotControl';

export function QuickAddScreen({
  navigation,
  route: { params },
}: ScreenProps<'QuickAdd'>): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const logMeal = useLogMeal();
  const clientId = useClientId();
  const { hasPro, runWithPro } = useProGate();
  const [slot, setSlot] = useState(params.slot);
  const [photo, setPhoto] = useState(params.photo ?? null);
  const { control, formState, handleSubmit, setError } = useZodForm(
    manualFoodFormSchema,
    toManualFoodForm({ name: '', macros: UNKNOWN_MACROS }),
  );
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty || photo !== null);
  const target = { date: params.date, slot };

  async function addFood({ name, macros }: ManualFood): Promise<void> {
    if (name === '' && !photo && !hasKnownMacros(macros)) {
      return setError('kcal', { message: t('quickAdd.empty') }, { shouldFocus: true });
    }
    const portion = buildPortion(
      buildFood({ name: name || t('quickAdd.title'), macros }),
      photo ? 'photo' : 'manual',
    );
    if (!(await logMeal([portion], { ...target, photo, clientId }))) return;
    allowExit();
    navigation.popTo('Tabs');
  }

  function analyzePhoto(): void {
    if (!photo) return;
    allowExit();
    navigation.replace('PlatePhoto', { ...target, photo });
  }

  return (
    <Screen
      header={<Header title={t('quickAdd.title')} />}
      footer={
        <Button
          label={t('addTo', { meal: formatMealTarget(target) })}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(addFood)}
        />
      }
    >
      <SlotControl value={slot} onChange={setSlot} />
      {photo && (
        <PhotoField label={t('addPhoto')} kind="picture" value={photo} onChange={setPhoto} />
      )}
      {photo && !hasPro && (
        <ListCard>
          <ListRow
            title={t('quickAdd.analyze')}
            subtitle={t('quickAdd.analyzeHint')}
            leading={<IconTile icon="sparkles" size={38} />}
            detail={<Badge label={t('common:plans.pro')} color="accentText" />}
            onPress={() => runWithPro(analyzePhoto)}
          />
        </ListCard>
      )}
      <MacroFields
        control={control}
        kcalFieldProps={{ hint: t('quickAdd.kcalHint'), autoFocus: !params.photo }}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('quickAdd.name')}
        placeholder={t('quickAdd.nameExample')}
      />
      {!photo && (
        <PhotoField label={t('addPhoto')} kind="picture" value={null} onChange={setPhoto} />
      )}
      {discardSheet}
    </Screen>
  );
}
