import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, LinkRow } from '../../components/ui';
import { useSignOutMutation } from '../../hooks/accounts/useAuthentication';
import { useProductDrafts } from '../../hooks/scan/useProductDrafts';
import { useQueueItems } from '../../hooks/sync/useSyncQueue';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  const signOut = useSignOutMutation();
  const unsentCount = useQueueItems().length + useProductDrafts().length;
  const [isWarning, setIsWarning] = useState(false);
  return (
    <>
      <LinkRow
        icon="log-out"
        title={t('action')}
        hasChevron={false}
        onPress={() => (unsentCount > 0 ? setIsWarning(true) : signOut.mutate())}
      />
      {isWarning && (
        <ConfirmSheet
          title={t('title')}
          message={t('message', { count: unsentCount })}
          confirmLabel={t('confirm')}
          onConfirm={signOut.mutate}
          onClose={() => setIsWarning(false)}
        />
      )}
    </>
  );
}
