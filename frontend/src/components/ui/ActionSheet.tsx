import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  /** A false entry is skipped, for actions that depend on a condition. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="none">
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={
                <IconTile icon={icon} size={38} color={isDestructive ? 'danger' : 'silver'} />
              }
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Stack>
    </Sheet>
  );
}
