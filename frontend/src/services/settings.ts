import { z } from 'zod';

export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  websiteUrl: string;
  /** null hides the link, for storefronts that forbid links to external purchases. */
  trainerPlanUrl: string | null;
  supportEmail: string;
}

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_WEBSITE_URL: httpsUrlSchema,
  EXPO_PUBLIC_TRAINER_PLAN_URL: httpsUrlSchema.or(z.literal('')).optional(),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

type Environment = Record<keyof z.infer<typeof environmentSchema>, string | undefined>;

export function parseSettings(environment: Environment): AppSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const names = error.issues.map((issue) => String(issue.path[0]));
    throw new Error(`Missing or invalid environment variables: ${names.join(', ')}.`);
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    websiteUrl: data.EXPO_PUBLIC_WEBSITE_URL,
    trainerPlanUrl: data.EXPO_PUBLIC_TRAINER_PLAN_URL || null,
    supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
