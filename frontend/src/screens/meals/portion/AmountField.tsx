import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, FieldError, Row, Stack, Stepper, Text, TextInput } from '../../../components/ui';
import { colors, heights, radii, spacing, typography } from '../../../constants/theme';
import { formatServing } from '../../../i18n/format';
import type { PortionDraft } from './usePortionDraft';

export function AmountField({ draft }: { draft: PortionDraft }): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const isInGrams = draft.unit === 'grams';
  const hasServingSize = draft.serving.servingSize !== '' || draft.serving.servingGrams !== null;
  return (
    <Stack>
      <Stepper
        decrease={{ label: t('portion.decrease'), onPress: () => draft.applyStep(-1) }}
        increase={{ label: t('portion.increase'), onPress: () => draft.applyStep(1) }}
      >
        <Row
          gap="sm"
          isFlexible
          style={[styles.frame, draft.error !== undefined && styles.invalid]}
        >
          <TextInput
            label={t('portion.amount')}
            accessibilityHint={draft.error}
            keyboardType="decimal-pad"
            selectTextOnFocus
            maxLength={8}
            value={draft.amountText}
            onChangeText={draft.setAmountText}
            style={styles.input}
          />
          <Text color="secondaryText" maxFontSizeMultiplier={1.3} isFlexible>
            {isInGrams
              ? t('common:units.grams')
              : t('portion.servingUnit', { count: draft.portion?.servings ?? 0 })}
          </Text>
        </Row>
      </Stepper>
      {draft.error ? <FieldError message={draft.error} /> : null}
      {hasServingSize && <UnitChips draft={draft} />}
    </Stack>
  );
}

function UnitChips({ draft }: { draft: PortionDraft }): ReactElement {
  const { t } = useTranslation('meals');
  const isInGrams = draft.unit === 'grams';
  return (
    <Row role="radiogroup" gap="sm" justify="center" isWrapping>
      {draft.servingOptions.map((serving) => (
        <Chip
          key={serving.servingSize}
          role="radio"
          label={formatServing({ ...serving, macrosPerServing: serving.macros })}
          isSelected={!isInGrams && serving.servingSize === draft.serving.servingSize}
          onPress={() => draft.selectServing(serving)}
        />
      ))}
      {draft.serving.servingGrams !== null && (
        <Chip
          role="radio"
          label={t('portion.grams')}
          isSelected={isInGrams}
          onPress={draft.selectGrams}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 0.8,
    minHeight: heights.input,
    padding: spacing.none,
    textAlign: 'right',
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
  },
});
