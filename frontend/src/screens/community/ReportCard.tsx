import { countReasons, isTargetHidden, type Report } from '@fuelmark/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '../../components/StoredPhoto';
import { SuspendableMemberRow } from '../../components/SuspendableMemberRow';
import { Badge, Button, ButtonRow, Card, Icon, Inset, Row, Stack, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';

interface ReportCardProps {
  report: Report;
  now: number;
  isBusy: boolean;
  onKeep: () => void;
  onRemove: () => void;
}

export function ReportCard({
  report,
  now,
  isBusy,
  onKeep,
  onRemove,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useAppNavigation();
  const { author, text, photoKey } = report.content;
  const isHidden = isTargetHidden(report);
  const keepLabel = t(isHidden ? 'queue.restore' : 'queue.keep');
  const getAccessibilityLabel = (action: string): string =>
    t(`queue.actionLabel.${report.targetType}`, { action, name: author?.username ?? text });

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Badge label={t(`queue.targetTypes.${report.targetType}`)} color="info" />
        {isHidden && <Badge label={t('queue.hidden')} icon="eye-off" color="warning" />}
        <Text variant="caption" style={styles.time}>
          {formatRelativeTime(report.openedAt, now)}
        </Text>
      </Row>
      <Inset gap="sm">
        {author && <SuspendableMemberRow key={author.id} member={author} />}
        {text ? <Text>{text}</Text> : null}
        {photoKey ? (
          <StoredPhoto
            mediaKey={photoKey}
            label={t('common:photo.attached')}
            contentFit="contain"
            style={styles.photo}
          />
        ) : null}
        {report.targetType === 'listing' && (
          <Button
            variant="link"
            label={t('queue.viewListing')}
            onPress={() => navigation.navigate('ItemDetail', { listingId: report.targetId })}
            style={styles.listingLink}
          />
        )}
      </Inset>
      <Stack gap="xs">
        {countReasons(report.reasons).map(({ reason, count }) => (
          <Row key={reason} gap="sm" accessible>
            <Icon name="flag" size={15} color="danger" />
            <Text variant="control" isFlexible>
              {t(`reasons.${reason}`)}
            </Text>
            <Text variant="caption">{t('queue.reportCount', { count })}</Text>
          </Row>
        ))}
      </Stack>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={keepLabel}
          accessibilityLabel={getAccessibilityLabel(keepLabel)}
          isDisabled={isBusy}
          onPress={onKeep}
        />
        <Button
          variant="danger"
          size="small"
          label={t('common:remove')}
          accessibilityLabel={getAccessibilityLabel(t('common:remove'))}
          isDisabled={isBusy}
          onPress={onRemove}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { marginLeft: 'auto' },
  photo: { aspectRatio: 4 / 3 },
  listingLink: {
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.xs,
    marginVertical: -spacing.md,
  },
});
