import { type Macronutrient, MACRONUTRIENTS, type Macros } from '@fuelmark/domain/nutrition';
import type { Targets } from '@fuelmark/domain/targets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, ProgressBar, ProgressRing, Row, Stack, Text } from '../../../components/ui';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { formatNumber } from '../../../i18n/format';

/** With less room beside the ring, the bars wrap below it. Scales with the text. */
const MIN_BARS_WIDTH = 125;

export function MacroSummary({
  macros,
  targets,
}: {
  macros: Macros;
  targets: Targets;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row gap="lg" justify="center" isWrapping>
        <KcalRing kcal={macros.kcal} targetKcal={targets.kcal} />
        <Stack gap="sm" style={[styles.bars, { flexBasis: MIN_BARS_WIDTH * fontScale }]}>
          {MACRONUTRIENTS.map((key) => (
            <MacroBar
              key={key}
              macronutrient={key}
              grams={macros[key]}
              targetGrams={targets[key]}
            />
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

function KcalRing({ kcal, targetKcal }: { kcal: number | null; targetKcal: number }): ReactElement {
  const { t } = useTranslation('meals');
  const isCompact = useIsCompact();
  const isOver = Math.round(kcal ?? 0) > targetKcal;
  return (
    <Stack accessible gap="xs" align="center">
      <ProgressRing
        progress={(kcal ?? 0) / targetKcal}
        size={isCompact ? 108 : 124}
        strokeWidth={isCompact ? 9 : 11}
        color={isOver ? 'silver' : 'accent'}
      >
        <Text variant={isCompact ? 'heading' : 'title'} maxFontSizeMultiplier={1.15}>
          {formatNumber(kcal === null ? null : Math.abs(targetKcal - Math.round(kcal)))}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.15}>
          {t(isOver ? 'today.kcalOver' : 'today.kcalLeft')}
        </Text>
      </ProgressRing>
      <Text variant={isCompact ? 'small' : 'caption'} color="secondaryText">
        {t('today.kcalEaten', { value: formatNumber(kcal), target: formatNumber(targetKcal) })}
      </Text>
    </Stack>
  );
}

interface MacroBarProps {
  macronutrient: Macronutrient;
  grams: number | null;
  targetGrams: number;
}

function MacroBar({ macronutrient, grams, targetGrams }: MacroBarProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const name = t(`common:macros.${macronutrient}`);
  const value = formatNumber(grams);
  const target = formatNumber(targetGrams);
  return (
    <Stack accessible aria-label={t('today.macroEaten', { name, value, target })} gap="xs">
      <Row gap="xs" justify="space-between">
        <Text variant="caption">{name}</Text>
        <Text variant="caption">
          <Text variant="captionStrong">{value}</Text> / {t('grams', { value: target })}
        </Text>
      </Row>
      <ProgressBar label={name} progress={(grams ?? 0) / targetGrams} color={macronutrient} />
    </Stack>
  );
}

const styles = StyleSheet.create({ bars: { flexGrow: 1 } });
