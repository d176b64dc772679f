import { pinnedVersions } from '../formats/pinned.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { launchApp, user } from './support/app.js';
import { phone } from './support/phone.js';

test.each(pinnedVersions())(
  '$version: the app opens offline on a stored session, queue and draft',
  async ({ read, expected }) => {
    Object.assign(phone, { sqlite: openNodeSqlite(read('device.sqlite')), isOnline: false });
    phone.keychain.set('session', JSON.stringify(expected.session));
    const app = await launchApp();
    await user.seeBadge('3 pending, 1 to review');
    await user.see('Unsaved exhibitor: Half typed');
    await user.tap('Continue');
    await user.tap('Save');
    await user.seeBadge('4 pending, 1 to review');
    expect(app.records('exhibitor').at(-1)).toMatchObject({ company: 'Half typed', booth: 'C7' });
  },
);
