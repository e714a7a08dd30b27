import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../hooks/media/usePhotos';
import { ActionSheet } from './ui';

interface PhotoSourceSheetProps {
  title: string;
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  title,
  onSelect,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        { label: t('photo.take'), icon: 'camera', onPress: () => onSelect('camera') },
        { label: t('photo.choose'), icon: 'images', onPress: () => onSelect('library') },
      ]}
    />
  );
}
