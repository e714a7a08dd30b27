import type { Block } from '@fuelmark/domain/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FixedScreen, Header, List, QueryView, Text } from '../../components/ui';
import { useBlocksQuery, useSetBlockMutation } from '../../hooks/community/useBlocks';
import { formatDate } from '../../i18n/format';
import { showToast } from '../../store/toast';
import { MemberRow } from './MemberRow';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'blocks' });
  const blocksQuery = useBlocksQuery();
  const setBlock = useSetBlockMutation();
  const blocks = blocksQuery.data ?? [];

  function unblockMember({ blockedId, blockedUsername }: Block): void {
    setBlock.mutate(
      { userId: blockedId, isBlocked: false },
      { onSuccess: () => showToast({ message: t('unblocked', { username: blockedUsername }) }) },
    );
  }

  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <List
        items={blocks}
        header={blocks.length > 0 && <Text color="secondaryText">{t('message')}</Text>}
        renderItem={(block) => (
          <MemberRow
            username={block.blockedUsername}
            subtitle={t('since', { date: formatDate(block.createdAt, 'fullDate') })}
            action={{
              label: t('unblock'),
              accessibilityLabel: t('unblockMember', { username: block.blockedUsername }),
              isLoading: setBlock.isPending && setBlock.variables.userId === block.blockedId,
              onPress: () => unblockMember(block),
            }}
          />
        )}
        empty={
          <QueryView query={blocksQuery}>
            {() => (
              <EmptyState
                icon="ban"
                color="silver"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            )}
          </QueryView>
        }
        onRefresh={blocksQuery.refetch}
      />
    </FixedScreen>
  );
}
