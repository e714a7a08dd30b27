import { LISTING_SORTS, type ListingSort } from '@fuelmark/domain/listings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName, PillButton, RadioGroup, Sheet } from '../../components/ui';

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
        <Sheet title={t('sort.title')} onClose={() => setIsOpen(false)}>
          <RadioGroup
            options={LISTING_SORTS}
            getLabel={(sort) => t(`sort.options.${sort}`)}
            value={value}
            onChange={(sort) => {
              setIsOpen(false);
              onChange(sort);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
