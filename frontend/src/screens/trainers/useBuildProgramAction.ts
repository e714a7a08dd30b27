import { createProgramDraft } from '@fuelmark/domain/programs';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

export function useBuildProgramAction(): ButtonProps {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  return {
    label: t('dashboard.buildProgram'),
    icon: 'add',
    onPress: () =>
      navigation.navigate('ProgramBuilder', { initialDraft: createProgramDraft(randomUUID()) }),
  };
}
