// Saves a contact with its meeting, over and over, and prints each contact's id once it is saved.
// From the third save on it counts its calls to SQLite, and gets SIGKILL right after the one that it was told.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';
import { openNodeSqlite } from '#test/support/nodeSqlite.js';
import { newContacts, openDevice } from './device.js';

const { file, server, session, fatalCall } = JSON.parse(process.argv[2]);
const sqlite = openNodeSqlite(file);
let callsLeft = Infinity;

for (const name of ['execAsync', 'runAsync', 'getAllAsync']) {
  const call = sqlite[name];
  sqlite[name] = async (...values) => {
    const result = await call(...values);
    if (--callsLeft === 0) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}

const device = await openDevice(server, session, sqlite);
for (let saves = 0; ; saves++) {
  if (saves === 2) callsLeft = fatalCall;
  const [contact] = newContacts(1);
  await device.save([contact, { entity: 'meeting', id: randomUUID(), original: null, fields: { contactId: contact.id } }]);
  writeSync(process.stdout.fd, `${contact.id}\n`);
}
