import { i18n } from '../../i18n';
import type { SheetAction } from '../ui';

interface OrderActionOptions {
  index: number;
  exerciseCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** Returns the menu actions that move or remove the exercise at `index`. */
export function listOrderActions({
  index,
  exerciseCount,
  onMove,
  onRemove,
}: OrderActionOptions): (SheetAction | false)[] {
  const t = i18n.getFixedT(null, 'workouts', 'exerciseMenu');
  const isLast = index === exerciseCount - 1;
  return [
    index > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: () => onMove(index - 1) },
    !isLast && { label: t('moveDown'), icon: 'arrow-down', onPress: () => onMove(index + 1) },
    { label: t('remove'), icon: 'trash-outline', isDestructive: true, onPress: onRemove },
  ];
}
