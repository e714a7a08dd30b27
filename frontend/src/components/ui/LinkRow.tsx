import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface RowIconProps {
  icon: IconName;
  color?: ColorName;
}

export function RowIcon({ icon, color = 'silver' }: RowIconProps): ReactElement {
  return <IconTile icon={icon} color={color} size={36} />;
}

/** A menu row that opens another screen. */
export function LinkRow({ icon, color, ...rowProps }: RowIconProps & ListRowProps): ReactElement {
  return <ListRow leading={<RowIcon icon={icon} color={color} />} hasChevron {...rowProps} />;
}
