import type { Suspension } from '@fuelmark/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Text } from '../../components/ui';
import { useSetSuspensionMutation, useSuspensionsQuery } from '../../hooks/community/useModeration';
import { formatDate } from '../../i18n/format';
import { showToast } from '../../store/toast';
import { MemberRow } from './MemberRow';

export function SuspensionList(): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'suspensions' });
  const suspensions = useSuspensionsQuery();
  const setSuspension = useSetSuspensionMutation();

  function reinstateMember({ id, username }: Suspension): void {
    setSuspension.mutate(
      { userId: id, isSuspended: false },
      { onSuccess: () => showToast({ message: t('reinstated', { username }) }) },
    );
  }

  return (
    <PagedList
      query={suspensions}
      header={
        Boolean(suspensions.data?.length) && <Text color="secondaryText">{t('message')}</Text>
      }
      renderItem={(suspension) => (
        <MemberRow
          username={suspension.username}
          subtitle={t('since', { date: formatDate(suspension.suspendedAt, 'fullDate') })}
          action={{
            label: t('reinstate'),
            accessibilityLabel: t('reinstateMember', { username: suspension.username }),
            isLoading: setSuspension.isPending && setSuspension.variables.userId === suspension.id,
            onPress: () => reinstateMember(suspension),
          }}
        />
      )}
      empty={
        <EmptyState icon="people" color="success" title={t('emptyTitle')} message={t('message')} />
      }
    />
  );
}
