import type { GeneratedDraft } from '@fuelmark/domain/pro';

export type ProParams = { Generate: undefined; GeneratedWorkout: { draft: GeneratedDraft } };
