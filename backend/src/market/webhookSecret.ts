import { AppError } from '@fuelmark/domain/errors';

const SECRET_NAME = 'WEBSITE_WEBHOOK_SECRET';
const MIN_SECRET_LENGTH = 32;

export interface WebhookSecret {
  /** The Secret Manager secrets that the runtime must put in the function's environment. */
  secretNames: string[];
  /** Called for each request, because secrets are absent while functions are being deployed. */
  getValue: () => string;
}

export function createManagedWebhookSecret(environment: NodeJS.Dict<string>): WebhookSecret {
  return {
    secretNames: [SECRET_NAME],
    getValue() {
      const value = environment[SECRET_NAME]?.trim() ?? '';
      if (value.length < MIN_SECRET_LENGTH) {
        throw new AppError(
          'internal',
          `${SECRET_NAME} must have at least ${MIN_SECRET_LENGTH} characters.`,
        );
      }
      return value;
    },
  };
}
