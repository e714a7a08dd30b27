import { findInviter } from '@fuelmark/backend/src/market/invites';
import { getPort } from '../emulatorSettings';
import { html, renderLayout, type Route } from './layout';

export const inviteRoute: Route = {
  async renderPage({ id: code, url }) {
    const inviter = await findInviter(code.toUpperCase(), Date.now());
    const previewUrl = `http://${url.hostname}:${getPort('expo')}/invite/${code}`;
    return renderLayout(
      inviter ? `${inviter.username} invited you` : 'Unknown invite code',
      html`<section>
        <p>Invite code <strong>${code}</strong></p>
        <a class="button" href="fuelmark://invite/${code}">Open the app</a>
        <a class="button secondary" href="${previewUrl}">Open the browser preview</a>
      </section>`,
    );
  },
};
