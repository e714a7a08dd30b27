import { usernameSchema } from '@fuelmark/domain/accounts';
import { parseArgs } from 'node:util';
import { setAdminRole } from '../src/accounts/setAdminRole';
import { runOperatorScript } from './runOperatorScript';

const USAGE = 'Usage: npm run grant-admin -w backend -- <username> [--revoke]';

runOperatorScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean', default: false } },
  });
  const username = usernameSchema.safeParse(positionals[0]).data;
  if (!username || positionals.length > 1) throw new Error(USAGE);
  const isAdmin = !values.revoke;
  const hasChanged = await setAdminRole(username, { isAdmin, now: Date.now() });
  console.log(
    hasChanged ? 'Role changed:' : 'No change:',
    `${username} is ${isAdmin ? 'an admin' : 'not an admin'}.`,
  );
});
