import { sumBy } from '@fuelmark/domain/numbers';
import type { ReactElement } from 'react';
import { type ColorName, getTint, radii } from '../../constants/theme';
import { Stack } from './Layout';
import { Text } from './Text';

const AVATAR_COLORS: readonly ColorName[] = ['info', 'success', 'warning', 'protein'];

function getInitials(username: string): string {
  const [first = username, second] = username.split(/[_ ]/).filter(Boolean);
  return (second ? first.charAt(0) + second.charAt(0) : first.slice(0, 2)).toUpperCase();
}

export function Avatar({ username, size = 44 }: { username: string; size?: number }): ReactElement {
  const hash = sumBy([...username], (character) => character.charCodeAt(0));
  const color = AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'info';
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.full,
        backgroundColor: getTint(color),
      }}
    >
      <Text
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(username)}
      </Text>
    </Stack>
  );
}
