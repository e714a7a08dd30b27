// A ranking names the logs that follow a record's runner-up, so that a deletion or an edit finds
// the next best log without reading the exercise's history.
import {
  compareResults,
  type ExerciseSession,
  KEY_SESSION_COUNT,
  rankBestSets,
  type SessionResult,
} from '@fuelmark/domain/workoutProgress';
import { RECORD_TYPES, type RecordType } from '@fuelmark/domain/workouts';

export const RANKING_LENGTH = 10;

interface Ranking {
  /** Best first. It holds every result of the history that ranks at or above `cutoff`. */
  results: SessionResult[];
  /** Null while `results` holds the whole history. */
  cutoff: SessionResult | null;
}

/** A record type without any result has no ranking. */
export type Rankings = Partial<Record<RecordType, Ranking>>;

export const EMPTY_RANKINGS: Rankings = {};

function mapRankings(
  rankings: Rankings,
  mapRanking: (ranking: Ranking, recordType: RecordType) => Ranking,
): Rankings {
  const mapped: Rankings = {};
  for (const recordType of RECORD_TYPES) {
    const ranking = mapRanking(rankings[recordType] ?? { results: [], cutoff: null }, recordType);
    if (ranking.results.length > 0 || ranking.cutoff) mapped[recordType] = ranking;
  }
  return mapped;
}

/** The logs of `sessions` must not be in `rankings`. */
export function addSessions(
  rankings: Rankings,
  sessions: readonly ExerciseSession[],
  maxLength = RANKING_LENGTH,
): Rankings {
  return mapRankings(rankings, ({ results, cutoff }, recordType) => {
    // Below the cutoff, an unlisted log could rank higher.
    const added = rankBestSets(sessions, recordType)
      .map(({ value, logId, achievedAt }) => ({ value, logId, achievedAt }))
      .filter((result) => !cutoff || compareResults(result, cutoff) <= 0);
    const merged = [...results, ...added].sort(compareResults).slice(0, maxLength);
    return { results: merged, cutoff: merged[maxLength - 1] ?? cutoff };
  });
}

export function removeLog(rankings: Rankings, logId: string): Rankings {
  return mapRankings(rankings, ({ results, cutoff }) => ({
    results: results.filter((result) => result.logId !== logId),
    cutoff,
  }));
}

/** For a summary without rankings. Its key sessions prove only each record and its runner-up. */
export function deriveRankings(keySessions: readonly ExerciseSession[]): Rankings {
  return addSessions(EMPTY_RANKINGS, keySessions, KEY_SESSION_COUNT);
}

/** Tells whether a record or its runner-up may be a log that `rankings` does not list. */
export function isExhausted(rankings: Rankings): boolean {
  return Object.values(rankings).some(
    ({ results, cutoff }) => cutoff !== null && results.length < KEY_SESSION_COUNT,
  );
}

/** Returns the distinct ids of the logs that hold a record or its runner-up. */
export function listLeadingLogIds(rankings: Rankings): string[] {
  const leadingResults = Object.values(rankings).flatMap(({ results }) =>
    results.slice(0, KEY_SESSION_COUNT),
  );
  return [...new Set(leadingResults.map(({ logId }) => logId))];
}
