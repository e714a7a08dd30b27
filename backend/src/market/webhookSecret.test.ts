import { createManagedWebhookSecret } from './webhookSecret';

test.each([undefined, '', 'short'])(
  'the secret %j fails with the name of its variable',
  (value) => {
    const secret = createManagedWebhookSecret({ WEBSITE_WEBHOOK_SECRET: value });
    expect(secret.getValue).toThrow('WEBSITE_WEBHOOK_SECRET');
  },
);

test('a trailing newline is not part of the secret', () => {
  const value = 'a'.repeat(32);
  expect(createManagedWebhookSecret({ WEBSITE_WEBHOOK_SECRET: `${value}\n` }).getValue()).toBe(
    value,
  );
});
