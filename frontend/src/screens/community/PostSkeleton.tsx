import type { ReactElement } from 'react';
import { Card, Row, Skeleton, SkeletonBlock, Stack } from '../../components/ui';

export function PostSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock height={44} width={44} />
            <Stack gap="sm" isFlexible>
              <SkeletonBlock height={14} width="40%" />
              <SkeletonBlock height={10} width="25%" />
            </Stack>
          </Row>
          <SkeletonBlock height={12} width="85%" />
          <SkeletonBlock height={84} />
        </Card>
      ))}
    </Skeleton>
  );
}
