import { isMinor } from '@fuelmark/domain/accounts';
import { HOUR_MS, type LocalDate } from '@fuelmark/domain/dates';
import {
  DEFAULT_TARGETS,
  getEffectiveTargets,
  type Targets,
  targetsCollection,
} from '@fuelmark/domain/targets';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../services/haptics';
import { showToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useNow, useToday } from '../app/useClock';
import type { Loadable } from '../data/loadable';
import { useSyncedRecords } from '../sync/useSyncedRecords';
import { useSyncedWriter } from '../sync/useSyncedWriter';

export function useIsMinor(): boolean {
  return isMinor(useUser().birthYear, useNow(HOUR_MS));
}

/** The targets in effect on `date`. A form waits for them before it sets its initial values. */
export function useTargetsQuery(date: LocalDate): Loadable<Targets> {
  const isUserMinor = useIsMinor();
  const { data, error, refetch } = useSyncedRecords(targetsCollection, { to: date, pageSize: 1 });
  return { data: data && getEffectiveTargets(data[0] ?? null, isUserMinor), error, refetch };
}

/** Returns the defaults while the device has no targets and their first request is running. */
export function useTargets(date: LocalDate): Targets {
  return useTargetsQuery(date).data ?? DEFAULT_TARGETS;
}

/** Saves targets from today onward. Resolves to true once they are on the device. */
export function useSaveTargets(): (targets: Targets) => Promise<boolean> {
  const { t } = useTranslation('meals');
  const today = useToday();
  const { saveRecord } = useSyncedWriter(targetsCollection);
  return async (targets) => {
    if (!(await saveRecord({ id: today, date: today, targets }))) return false;
    playHaptic('success');
    showToast({ message: t('targets.saved') });
    return true;
  };
}
