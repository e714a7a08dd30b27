import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/app/useHasLargeText';
import { useIsSuspended, useSetSuspensionMutation } from '../hooks/community/useModeration';
import { showUndoToast } from '../store/toast';
import { Avatar, Badge, Button, Row, Stack, Text } from './ui';

interface SuspendableMemberRowProps {
  member: { id: string; username: string };
  caption?: string;
}

/** For admins: a member's name with a Suspend action, which a toast can undo. */
export function SuspendableMemberRow({
  member: { id: userId, username },
  caption,
}: SuspendableMemberRowProps): ReactElement {
  const { t } = useTranslation('community');
  const hasLargeText = useHasLargeText();
  const isSuspended = useIsSuspended(userId);
  const setSuspension = useSetSuspensionMutation();

  function offerUndo(): void {
    const reinstateMember = (): void => setSuspension.mutate({ userId, isSuspended: false });
    showUndoToast(t('suspensions.suspended', { username }), reinstateMember);
  }

  return (
    <Row gap="sm" isWrapping={hasLargeText}>
      <Avatar username={username} size={32} />
      <Stack gap="none" isFlexible style={hasLargeText && styles.wideName}>
        <Text variant="row">{username}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Stack>
      {isSuspended ? (
        <Badge label={t('suspensions.badge')} color="danger" />
      ) : (
        <Button
          variant="link"
          label={t('suspensions.suspend')}
          accessibilityLabel={t('suspensions.suspendMember', { username })}
          isDisabled={setSuspension.isPending}
          onPress={() =>
            setSuspension.mutate({ userId, isSuspended: true }, { onSuccess: offerUndo })
          }
        />
      )}
    </Row>
  );
}

// Moves the button to the next line.
const styles = StyleSheet.create({ wideName: { minWidth: '75%' } });
