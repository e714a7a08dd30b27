import type { ContactRequest } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Row } from '../../../components/ui';
import { heights, spacing } from '../../../constants/theme';
import { useClientLinkQuery } from '../../../hooks/trainers/useDashboard';
import { useAppNavigation } from '../../../navigation/routes';

/** Offers to invite the sender of `request`, or says that they are invited or a client. */
export function ClientInvitation({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const navigation = useAppNavigation();
  const { data: link, error } = useClientLinkQuery(request.senderId);
  const username = request.senderUsername;

  function renderContent(): ReactElement | null {
    if (link === undefined && !error) return null;
    if (link?.state === 'active')
      return <Badge icon="people" color="success" label={t('isClient')} />;
    if (link?.state === 'invited')
      return <Badge icon="time" color="warning" label={t('isInvited')} />;
    return (
      <Button
        variant="link"
        icon="person-add"
        label={t('invite')}
        accessibilityLabel={t('inviteMember', { username })}
        onPress={() => navigation.navigate('InviteClient', { username })}
      />
    );
  }

  return (
    <Row justify="center" style={styles.row}>
      {renderContent()}
    </Row>
  );
}

// The row has the link's height in every state, so the card does not resize when the query ends.
const styles = StyleSheet.create({
  row: { minHeight: heights.touchTarget, marginVertical: -spacing.sm + 2 },
});
