import {
  EVIDENCE_TYPES,
  type Product,
  type TierEvidence,
  tierEvidenceSchema,
} from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/calendar/DateField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import {
  Button,
  FormTextField,
  Header,
  ListCard,
  Notice,
  QueryScreen,
  RadioGroup,
  Screen,
  Section,
} from '../../../components/ui';
import { useSetEvidenceMutation } from '../../../hooks/admin/useScoringTools';
import { useToday } from '../../../hooks/app/useClock';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useProductQuery } from '../../../hooks/products/useProducts';
import type { ScreenProps } from '../../../navigation/routes';
import { showUndoToast } from '../../../store/toast';
import { ProductLinkCard } from '../ProductLinkCard';

export function EvidenceEditorScreen({ route }: ScreenProps<'AdminEvidenceEditor'>): ReactElement {
  const { t } = useTranslation('admin');
  const productQuery = useProductQuery(route.params.productId);
  return (
    <QueryScreen title={t('evidence.editorTitle')} query={productQuery}>
      {(product) => <EvidenceForm product={product} />}
    </QueryScreen>
  );
}

function EvidenceForm({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const today = useToday();
  const { id: productId, name, tierEvidence, flaggedIngredientIds } = product;
  const { control, formState, handleSubmit } = useZodForm(
    tierEvidenceSchema,
    tierEvidence ?? { type: 'labReport', issuer: '', date: today },
  );
  const { field: type } = useController({ control, name: 'type' });
  const { field: date } = useController({ control, name: 'date' });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const setEvidence = useSetEvidenceMutation();

  function confirmSave({ tier }: Product): void {
    closeForm(t('evidence.saved', { name, tier: t(`common:tiers.${tier}`) }));
  }

  const submitForm = handleSubmit((evidence) =>
    setEvidence.mutate(
      { productId, evidence },
      { onSuccess: (saved) => confirmSave(saved.product) },
    ),
  );

  return (
    <Screen
      header={<Header title={t('evidence.editorTitle')} />}
      footer={
        <Button label={t('evidence.save')} isLoading={setEvidence.isPending} onPress={submitForm} />
      }
    >
      <ProductLinkCard product={product} />
      {flaggedIngredientIds.length > 0 && (
        <Notice icon="flag" color="warning" message={t('evidence.flaggedNotice')} />
      )}
      <Section title={t('evidence.type')}>
        <ListCard>
          <RadioGroup
            options={EVIDENCE_TYPES}
            getLabel={(option) => t(`evidence.types.${option}`)}
            value={type.value}
            onChange={type.onChange}
          />
        </ListCard>
      </Section>
      <FormTextField
        control={control}
        name="issuer"
        label={t('evidence.issuer')}
        hint={t('evidence.issuerHint')}
        autoCapitalize="words"
      />
      <DateField date={date.value} onChange={date.onChange} />
      <RemoveEvidenceButton productId={productId} evidence={tierEvidence} />
      {discardSheet}
    </Screen>
  );
}

interface RemoveEvidenceButtonProps {
  productId: string;
  evidence: TierEvidence | null;
}

function RemoveEvidenceButton({
  productId,
  evidence,
}: RemoveEvidenceButtonProps): ReactElement | null {
  const { t } = useTranslation('admin');
  const playHaptic = useHaptics();
  const setEvidence = useSetEvidenceMutation();
  if (!evidence) return null;

  function offerUndo(): void {
    playHaptic('warning');
    showUndoToast(t('evidence.removed'), () => setEvidence.mutate({ productId, evidence }));
  }

  return (
    <Button
      variant="danger"
      size="small"
      icon="trash-outline"
      label={t('evidence.remove')}
      isLoading={setEvidence.isPending}
      onPress={() => setEvidence.mutate({ productId, evidence: null }, { onSuccess: offerUndo })}
    />
  );
}
