import type { AiFeature } from '@fuelmark/domain/pro';
import type { ReactElement } from 'react';
import { IconTile, ListRow, Stack } from '../../components/ui';

const FEATURE_TILES = [
  { feature: 'workout', icon: 'barbell', color: 'accentText' },
  { feature: 'plan', icon: 'restaurant', color: 'success' },
  { feature: 'photo', icon: 'camera', color: 'info' },
] as const;

interface FeatureListProps {
  descriptions: Record<AiFeature, { title: string; detail: string }>;
}

export function FeatureList({ descriptions }: FeatureListProps): ReactElement {
  return (
    <Stack gap="none">
      {FEATURE_TILES.map(({ feature, icon, color }) => (
        <ListRow
          key={feature}
          leading={<IconTile icon={icon} color={color} />}
          title={descriptions[feature].title}
          subtitle={descriptions[feature].detail}
        />
      ))}
    </Stack>
  );
}
