import { getCorrectionMembersContract } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspendableMemberRow } from '../../../components/SuspendableMemberRow';
import { Card, QueryView, Section, SkeletonCards } from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/data/useCallable';

export function CorrectionMembers({ correctionId }: { correctionId: string }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'corrections' });
  const membersQuery = useCallableQuery(getCorrectionMembersContract, { correctionId });
  return (
    <Section title={t('members')}>
      <QueryView query={membersQuery} skeleton={<SkeletonCards heights={[78]} />}>
        {({ creator, reporter }) => (
          <Card>
            {creator && <SuspendableMemberRow member={creator} caption={t('creator')} />}
            {reporter && <SuspendableMemberRow member={reporter} caption={t('reporter')} />}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
