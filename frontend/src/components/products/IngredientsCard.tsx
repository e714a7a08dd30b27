import { analyzeIngredients } from '@fuelmark/domain/ingredients';
import type { FlaggedAdditive } from '@fuelmark/domain/products';
import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getTint } from '../../constants/theme';
import { Card, Text } from '../ui';

interface IngredientsCardProps {
  ingredientsText: string;
  /** undefined while the flagged list is loading; nothing is highlighted until then. */
  flaggedAdditives: FlaggedAdditive[] | undefined;
}

export function IngredientsCard({
  ingredientsText,
  flaggedAdditives,
}: IngredientsCardProps): ReactElement {
  const { t } = useTranslation('scan');
  const highlights = useMemo(
    () =>
      flaggedAdditives ? analyzeIngredients(ingredientsText, flaggedAdditives).highlights : [],
    [ingredientsText, flaggedAdditives],
  );
  return (
    <Card gap="sm">
      <Text variant="label" role="heading">
        {t('fields.ingredients')}
      </Text>
      <Text selectable>
        {highlights.map(({ start, end, isFlagged }, index) => {
          const name = ingredientsText.slice(start, end);
          return (
            <Fragment key={start}>
              {ingredientsText.slice(highlights[index - 1]?.end ?? 0, start)}
              {isFlagged ? (
                <Text
                  variant="bodyStrong"
                  color="danger"
                  aria-label={t('detail.flaggedName', { name })}
                  style={styles.flagged}
                >
                  {name}
                </Text>
              ) : (
                <Text style={styles.additive}>{name}</Text>
              )}
            </Fragment>
          );
        })}
        {ingredientsText.slice(highlights.at(-1)?.end ?? 0)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  flagged: { backgroundColor: getTint('danger') },
  additive: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
