import { execFileSync } from 'node:child_process';
import { launchAsNewUser, pressControl } from '../../support/app';
import { buildPhoto } from '../../support/device';
import { publishFlaggedList } from '../../support/serverProducts';

export async function openScanTab(userOverrides = {}) {
  await publishFlaggedList();
  const app = await launchAsNewUser(userOverrides);
  await pressControl('Scan', 'tab');
  return app;
}

/** Makes the device's next photo a label with `text`. sharp does not load under a native preset. */
export function prepareLabelPhoto(device, text) {
  const script = `require('./test/support/renderLabelImage').renderLabelImage(process.argv[1]).then((jpeg) => process.stdout.write(jpeg))`;
  const photo = buildPhoto(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script, text]),
  );
  device.photoPicker.pickPhoto.mockResolvedValueOnce(photo);
  return photo;
}
