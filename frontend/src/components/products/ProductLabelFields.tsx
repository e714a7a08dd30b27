import { applySpellingQuestion, findSpellingQuestions } from '@fuelmark/domain/ingredients';
import { PRODUCT_KINDS, type ProductLabel } from '@fuelmark/domain/products';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getTint, radii, spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/app/useDebouncedValue';
import { useFlaggedListQuery } from '../../hooks/products/useProducts';
import { Button, Columns, FormTextField, Icon, Row, SegmentedControl, Text } from '../ui';
import { NutritionFactsField } from './NutritionFactsField';

type LabelControl = Control<ProductLabel, unknown, ProductLabel>;

/** The fields of readableLabelSchema. */
export function ProductLabelFields({ control }: { control: LabelControl }): ReactElement {
  const { t } = useTranslation('scan');
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: nutrition } = useController({ control, name: 'nutrition' });
  return (
    <>
      <FormTextField
        control={control}
        name="ingredientsText"
        label={t('fields.ingredients')}
        placeholder={t('fields.ingredientsExample')}
        multiline
        autoCorrect={false}
      />
      <SpellingQuestions control={control} />
      <Columns isWide weights={[3, 2]} gap="md">
        <FormTextField control={control} name="name" label={t('fields.name')} />
        <FormTextField
          control={control}
          name="brand"
          label={t('fields.brand')}
          autoCapitalize="words"
        />
      </Columns>
      <SegmentedControl
        options={PRODUCT_KINDS}
        getLabel={(option) => t(`kinds.${option}`)}
        value={kind.value}
        onChange={kind.onChange}
      />
      <NutritionFactsField value={nutrition.value} onChange={nutrition.onChange} />
    </>
  );
}

/** Asks about each near miss of a flagged name. Only a "Yes" changes the text. */
function SpellingQuestions({ control }: { control: LabelControl }): ReactNode {
  const { t } = useTranslation('scan');
  const { field } = useController({ control, name: 'ingredientsText' });
  const flaggedAdditives = useFlaggedListQuery().data?.additives;
  const [rejectedTexts, setRejectedTexts] = useState<string[]>([]);
  const checkedText = useDebouncedValue(field.value);
  const questions = useMemo(
    () => (flaggedAdditives ? findSpellingQuestions(checkedText, flaggedAdditives) : []),
    [checkedText, flaggedAdditives],
  );

  return (
    questions
      .filter(({ printedText }) => !rejectedTexts.includes(printedText))
      // An edit since the check may have moved or changed the text in question.
      .filter(({ start, end }) => field.value.slice(start, end) === checkedText.slice(start, end))
      .map((question) => (
        <Row key={question.start} gap="sm" justify="flex-end" isWrapping style={styles.question}>
          <Icon name="help-circle" color="warning" size={22} />
          <Text isFlexible style={styles.questionText}>
            <Trans
              t={t}
              i18nKey="confirm.spellingQuestion"
              values={{ name: question.suggestedText }}
              components={{ name: <Text variant="bodyStrong" /> }}
            />
          </Text>
          <Row gap="sm">
            <Button
              variant="secondary"
              size="small"
              label={t('confirm.no')}
              onPress={() => setRejectedTexts([...rejectedTexts, question.printedText])}
            />
            <Button
              variant="secondary"
              size="small"
              label={t('confirm.yes')}
              onPress={() => field.onChange(applySpellingQuestion(field.value, question))}
            />
          </Row>
        </Row>
      ))
  );
}

const styles = StyleSheet.create({
  question: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: getTint('warning', 0.12),
  },
  questionText: { minWidth: '40%' },
});
