import type { SheetAction } from '../../../components/ui';
import { i18n } from '../../../i18n';

/** Returns the menu actions that move the day or week at `index`. */
export function listMoveActions(
  index: number,
  itemCount: number,
  onMove: (toIndex: number) => void,
): (SheetAction | false)[] {
  const t = i18n.getFixedT(null, 'trainers', 'builder');
  return [
    index > 0 && { label: t('moveEarlier'), icon: 'arrow-up', onPress: () => onMove(index - 1) },
    index < itemCount - 1 && {
      label: t('moveLater'),
      icon: 'arrow-down',
      onPress: () => onMove(index + 1),
    },
  ];
}
