import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import { getPort } from '../../emulatorSettings';
import { seedUser } from '../../seed/accounts';
import type { Scenarios } from '../AppDriver';

export const scenarios: Scenarios = {
  async refusedSync(app) {
    const firestoreUrl = `http://127.0.0.1:${getPort('firestore')}/**`;
    await app.signIn((await seedUser('sync_refused')).username);
    // The rules deny a meal entry that has an unknown field.
    await app.page.route(firestoreUrl, (route) =>
      route.continue({ postData: route.request().postData()?.replaceAll('ownFoodId', 'unknown') }),
    );
    await app.pressControl('Log meal');
    await app.pressControl('Add Banana');
    await app.pressControl('Add Egg, boiled');
    await app.pressControl(/^Done/);
    await app.waitForText('2 changes couldn’t sync.');
    await app.saveScreenshot('today-refused');
    await app.pressControl('Review');
    await app.saveScreenshot('sync-refused');
    await app.pressControl('Discard');
    await app.saveScreenshot('sync-discard');
    await app.pressControl('Discard');
    await app.findControl('Cancel').waitFor({ state: 'hidden' });
    await app.page.unroute(firestoreUrl);
    await app.setOffline(true);
    await app.pressControl('Retry');
    await app.saveScreenshot('sync-pending');
    await app.setOffline(false);
    await app.findControl('Sync now').waitFor({ state: 'hidden' });
  },

  async renderError(app) {
    const { id, username } = await seedUser('render_error');
    await app.signIn(username);
    await app.waitForText('Nothing logged yet');
    app.allowPageErrors();
    await getUserReference(id).update('username', null);
    await app.findControl('Retry').waitFor();
    await getUserReference(id).update({ username });
    await app.saveScreenshot('error-boundary');
    await app.pressControl('Retry');
    await app.waitForText('Nothing logged yet');
  },
};
