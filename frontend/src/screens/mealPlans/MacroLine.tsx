import type { Macros } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../components/ui';
import { formatNumber } from '../../i18n/format';
import { formatKcal } from '../../i18n/formatMeals';

const SHOWN_MACROS = ['protein', 'carbs', 'fat'] as const;

/** "465 kcal  P 34  C 58  F 11". */
export function MacroLine({ macros }: { macros: Macros }): ReactElement {
  const { t } = useTranslation('mealPlans');
  return (
    <Row gap="sm" isWrapping>
      <Text variant="captionStrong">{formatKcal(macros.kcal)}</Text>
      {SHOWN_MACROS.map((key) => (
        <Text key={key} variant="caption" color={key}>
          {t(`macroSummary.${key}`, { value: formatNumber(macros[key]) })}
        </Text>
      ))}
    </Row>
  );
}
