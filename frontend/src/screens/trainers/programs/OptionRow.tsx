import type { ReactElement } from 'react';
import { Icon, ListRow, type ListRowProps, Touchable } from '../../../components/ui';

const SELECTED_ICONS = { radio: 'radio-button-on', checkbox: 'checkmark-circle' } as const;

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role: keyof typeof SELECTED_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  isSelected,
  onPress,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? SELECTED_ICONS[role] : 'ellipse-outline'}
            color={isSelected ? 'accentText' : 'secondaryText'}
            size={26}
          />
        }
      />
    </Touchable>
  );
}
