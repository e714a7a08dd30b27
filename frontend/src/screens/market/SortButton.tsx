import { LISTING_SORTS, type ListingSort } from '@fuelmark/domain/listings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { ActionSheet, type IconName } from '../../components/ui';

const SORT_ICONS: Record<ListingSort, IconName> = {
  tier: 'swap-vertical',
  priceAscending: 'arrow-up',
  priceDescending: 'arrow-down',
};

interface SortButtonProps {
  value: ListingSort;
  onChange: (sort: ListingSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('market');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton
        icon={SORT_ICONS[value]}
        label={t(`sort.button.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('sort.title')}
          actions={LISTING_SORTS.map((sort) => ({
            label: t(`sort.options.${sort}`),
            icon: sort === value ? 'checkmark' : SORT_ICONS[sort],
            onPress: () => onChange(sort),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
