import type { ReactElement } from 'react';
import { type ColorName, getTint, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = 'accentText',
  size = 44,
  isRound,
}: IconTileProps): ReactElement {
  const borderRadius = isRound ? radii.full : radii.input;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: getTint(color) }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.48)} />
    </Stack>
  );
}
