import { comparePhrases } from '@fuelmark/domain/moderation';
import type { NutritionFacts } from '@fuelmark/domain/nutrition';
import type { Product, ProductChanges } from '@fuelmark/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MacroStrip } from '../../../components/MacroStrip';
import { Card, Divider, Section, Stack, Text } from '../../../components/ui';
import { colors, getTint } from '../../../constants/theme';
import { formatServing } from '../../../i18n/format';

const TEXT_FIELDS = [
  { field: 'name', labelKey: 'fields.name' },
  { field: 'brand', labelKey: 'fields.brand' },
  { field: 'ingredientsText', labelKey: 'fields.ingredients' },
] as const;

interface ProposedChangesProps {
  product: Product;
  changes: ProductChanges;
}

export function ProposedChanges({ product, changes }: ProposedChangesProps): ReactElement {
  const { t } = useTranslation(['scan', 'admin']);
  return (
    <>
      {TEXT_FIELDS.map(({ field, labelKey }) => {
        const [current, proposed] = [product[field], changes[field]];
        if (proposed === null) return null;
        return (
          <Comparison
            key={field}
            title={t(labelKey)}
            current={<ComparedText text={current} otherText={proposed} change="removed" />}
            proposed={<ComparedText text={proposed} otherText={current} change="added" />}
          />
        );
      })}
      {changes.nutrition && (
        <Comparison
          title={t('admin:corrections.nutrition')}
          current={<NutritionSummary facts={product} />}
          proposed={<NutritionSummary facts={changes.nutrition} />}
        />
      )}
    </>
  );
}

interface ComparisonProps {
  title: string;
  current: ReactNode;
  proposed: ReactNode;
}

function Comparison({ title, current, proposed }: ComparisonProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'corrections' });
  return (
    <Section title={title}>
      <Card>
        <Stack gap="xs">
          <Text variant="captionStrong" color="secondaryText">
            {t('current')}
          </Text>
          {current}
        </Stack>
        <Divider />
        <Stack gap="xs">
          <Text variant="captionStrong" color="accentText">
            {t('proposed')}
          </Text>
          {proposed}
        </Stack>
      </Card>
    </Section>
  );
}

interface ComparedTextProps {
  text: string;
  otherText: string;
  change: 'added' | 'removed';
}

function ComparedText({ text, otherText, change }: ComparedTextProps): ReactElement {
  const { t } = useTranslation('admin');
  if (text === '') return <Text color="secondaryText">{t('corrections.emptyValue')}</Text>;
  return (
    <Text selectable>
      {comparePhrases(text, otherText).map((segment, index) =>
        segment.isDifferent ? (
          <Text key={index} variant="bodyStrong" style={styles[change]}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function NutritionSummary({ facts }: { facts: NutritionFacts }): ReactElement {
  const serving = formatServing(facts);
  return (
    <>
      {serving ? <Text>{serving}</Text> : null}
      <MacroStrip macros={facts.macrosPerServing} />
    </>
  );
}

const styles = StyleSheet.create({
  added: { color: colors.success, backgroundColor: getTint('success') },
  removed: {
    color: colors.danger,
    backgroundColor: getTint('danger'),
    textDecorationLine: 'line-through',
  },
});
