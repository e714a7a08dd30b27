/** From `start` up to, but not including, `end`. */
export interface Period {
  start: Date;
  end: Date;
}

/** The phone's health store. The app reads steps and nothing else, and writes nothing. */
export interface HealthStore {
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission prompt. There is no result, because HealthKit hides it. */
  requestStepsAccess(): Promise<void>;
  /** Returns the platform's deduplicated total for each period, or zeros without access. */
  readStepCounts(periods: readonly Period[]): Promise<number[]>;
  /** Opens the system screen on which a denied permission can be granted. */
  openSettings(): Promise<void>;
}
