import { findAdditive } from '@fuelmark/domain/additives';
import { formatBarcode } from '@fuelmark/domain/barcodes';
import { findListedRestrictions } from '@fuelmark/domain/ingredients';
import { hasKnownMacros } from '@fuelmark/domain/nutrition';
import type { Product } from '@fuelmark/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/accounts/useUser';
import { useFlaggedListQuery } from '../../hooks/products/useProducts';
import { formatServing, joinDetails } from '../../i18n/format';
import { MacroStrip } from '../MacroStrip';
import {
  Card,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Section,
  SkeletonCards,
  Stack,
  Text,
} from '../ui';
import { FlagCard } from './FlagCard';
import { IngredientsCard } from './IngredientsCard';
import { ProcessingSummary } from './ProcessingSummary';
import { TierCard } from './TierCard';

/** A longer name is set in smaller type, so that the tier stays in view. */
const MAX_TITLE_LENGTH = 40;

export function ProductDetailsSkeleton(): ReactElement {
  return <SkeletonCards heights={[52, 86, 58, 120, 160]} />;
}

/** The content of Product Detail. `children` go between the name and the tier. */
export function ProductDetails({
  product,
  children,
}: {
  product: Product;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('scan');
  const flaggedListQuery = useFlaggedListQuery(product.flaggedListVersion);
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="caption">{joinDetails(product.brand, t(`kinds.${product.kind}`))}</Text>
        <Text variant={product.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
          {product.name}
        </Text>
      </Stack>
      {children}
      <TierCard product={product} />
      <RestrictionNotices ingredientsText={product.ingredientsText} />
      <ProcessingSummary product={product} />
      <IngredientsCard
        ingredientsText={product.ingredientsText}
        flaggedAdditives={flaggedListQuery.data?.additives}
      />
      {product.flaggedIngredientIds.length > 0 && (
        <QueryView query={flaggedListQuery} skeleton={<SkeletonCards heights={[160]} />}>
          {({ additives }) =>
            additives
              .filter(({ id }) => product.flaggedIngredientIds.includes(id))
              .map((additive, index) => (
                <FlagCard key={additive.id} additive={additive} isInitiallyExpanded={index === 0} />
              ))
          }
        </QueryView>
      )}
      <Card gap="sm">
        <Text variant="label" role="heading">
          {joinDetails(t('detail.perServing'), formatServing(product))}
        </Text>
        {hasKnownMacros(product.macrosPerServing) ? (
          <MacroStrip macros={product.macrosPerServing} />
        ) : (
          <Text color="secondaryText">{t('detail.noNutrition')}</Text>
        )}
      </Card>
      <OtherAdditives product={product} />
      <Text variant="caption" align="center">
        {joinDetails(
          product.barcode && formatBarcode(product.barcode),
          t(`detail.origins.${product.origin}`),
        )}
        {'\n'}
        {t('detail.disclaimer')}
      </Text>
    </Stack>
  );
}

function RestrictionNotices({ ingredientsText }: { ingredientsText: string }): ReactNode {
  const { t } = useTranslation('scan');
  const matches = findListedRestrictions(ingredientsText, useUser().restrictions);
  return (['listed', 'mayContain'] as const).map((presence) => {
    const names = new Set(
      matches.filter((match) => match.presence === presence).map((match) => match.ingredient),
    );
    return (
      names.size > 0 && (
        <Notice
          key={presence}
          icon="warning"
          color="warning"
          message={t(`detail.${presence}`, { names: [...names].join(', ') })}
        />
      )
    );
  });
}

function OtherAdditives({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('scan');
  const { additiveIds, flaggedIngredientIds } = product;
  const additives = additiveIds
    .filter((id) => !flaggedIngredientIds.includes(id))
    .flatMap((id) => findAdditive(id) ?? []);
  if (additives.length === 0) return null;
  return (
    <Section
      title={t(flaggedIngredientIds.length > 0 ? 'detail.otherAdditives' : 'detail.additives')}
    >
      <ListCard>
        {additives.map((additive) => (
          <ListRow
            key={additive.id}
            title={additive.name}
            subtitle={joinDetails(
              t(`additiveFunctions.${additive.function}`),
              `E${additive.codes[0]}`,
            )}
          />
        ))}
      </ListCard>
    </Section>
  );
}
