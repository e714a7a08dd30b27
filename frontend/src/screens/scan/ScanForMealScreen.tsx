import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { Scanner } from './Scanner';

export function ScanForMealScreen({ route }: ScreenProps<'ScanForMeal'>): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <Scanner
      mealTarget={route.params.mealTarget}
      renderHeader={(torchButton) => <Header title={t('camera.title')} trailing={torchButton} />}
    />
  );
}
