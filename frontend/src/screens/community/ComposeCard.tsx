import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListCard, ListRow } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useToday } from '../../hooks/app/useClock';
import { useHasWorkoutOn } from '../../hooks/workouts/useHasWorkoutOn';
import { useAppNavigation } from '../../navigation/routes';
import { SuspensionNotice } from './SuspensionNotice';

/** Opens the post form, or says what the user needs first. */
export function ComposeCard(): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'gate' });
  const navigation = useAppNavigation();
  const { isSuspended } = useUser();
  const hasWorkoutToday = useHasWorkoutOn(useToday());

  if (isSuspended) return <SuspensionNotice />;
  return (
    <ListCard>
      {hasWorkoutToday ? (
        <ListRow
          title={t('openTitle')}
          subtitle={t('openMessage')}
          leading={<IconTile icon="create" />}
          hasChevron
          onPress={() => navigation.navigate('ComposePost')}
        />
      ) : (
        <ListRow
          title={t('lockedTitle')}
          subtitle={t('lockedMessage')}
          leading={<IconTile icon="lock-closed" color="secondaryText" />}
          isDetailWide
          detail={
            <Button
              variant="secondary"
              size="small"
              label={t('logWorkout')}
              onPress={() => navigation.navigate('LogWorkout')}
            />
          }
        />
      )}
    </ListCard>
  );
}
