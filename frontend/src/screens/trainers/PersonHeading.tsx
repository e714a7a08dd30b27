import type { ReactElement, ReactNode } from 'react';
import { Avatar, Row, Stack, Text } from '../../components/ui';

interface PersonHeadingProps {
  username: string;
  caption: string;
  badge?: ReactNode;
}

export function PersonHeading({ username, caption, badge }: PersonHeadingProps): ReactElement {
  return (
    <Row>
      <Avatar username={username} size={56} />
      <Stack gap="none" isFlexible>
        <Row gap="sm" isWrapping>
          <Text variant="heading" role="heading">
            {username}
          </Text>
          {badge && <Stack>{badge}</Stack>}
        </Row>
        <Text variant="caption">{caption}</Text>
      </Stack>
    </Row>
  );
}
