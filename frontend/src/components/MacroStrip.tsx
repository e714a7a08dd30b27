import { MACRONUTRIENTS, type Macros } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGrams, formatNumber } from '../i18n/format';
import { StatStrip } from './ui';

/** Calories and the four macronutrients in their colors. An unknown value is a dash. */
export function MacroStrip({ macros }: { macros: Macros }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatStrip
      stats={[
        { value: formatNumber(macros.kcal), label: t('units.kcal') },
        ...MACRONUTRIENTS.map((key) => ({
          value: formatGrams(macros[key]),
          label: t(`macros.${key}`),
          color: key,
        })),
      ]}
    />
  );
}
