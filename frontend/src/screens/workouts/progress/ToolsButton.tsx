import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LinkRow, Section, Sheet, Stack } from '../../../components/ui';
import { WeightUnitControl } from '../../../components/workouts/WeightUnitControl';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { useAppNavigation } from '../../../navigation/routes';
import { PlateCalculatorSheet } from '../plates/PlateCalculatorSheet';

export function ToolsButton(): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const unit = useWeightUnit();
  const [sheet, setSheet] = useState<'tools' | 'plates' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openImport(): void {
    closeSheet();
    navigation.navigate('ImportWorkouts');
  }

  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('progress.tools')}
        onPress={() => setSheet('tools')}
      />
      {sheet === 'tools' && (
        <Sheet title={t('progress.tools')} onClose={closeSheet}>
          <Section title={t('units.title')}>
            <WeightUnitControl />
          </Section>
          <Stack gap="none">
            <LinkRow
              icon="calculator-outline"
              title={t('plates.title')}
              onPress={() => setSheet('plates')}
            />
            <LinkRow icon="download-outline" title={t('import.open')} onPress={openImport} />
          </Stack>
        </Sheet>
      )}
      {sheet === 'plates' && <PlateCalculatorSheet unit={unit} onClose={closeSheet} />}
    </>
  );
}
