import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { onEachBackend, signUp } from '../support/backends.js';
import { contact, edit, exhibition, minute, removal, upsert } from '../support/changes.js';

onEachBackend('Export', (backend) => {
  it("has an empty array for each entity of a new account, and nothing of another's", async () => {
    await (await signUp(backend)).push([contact()]);
    const { http, user } = await signUp(backend);
    assert.deepEqual((await http.get('/export')).data, {
      user,
      publicCard: null,
      ...Object.fromEntries(ENTITY_NAMES.map((name) => [name, []])),
    });
  });

  it('holds live records and replaced versions, with references to what is gone read as null', async () => {
    const { http, push } = await signUp(backend);
    const show = exhibition();
    const exhibitionId = show.entityId;
    const stand = upsert('exhibitor', { company: 'Lamps', exhibitionId });
    const person = upsert('contact', { name: 'Inês', exhibitionId, exhibitorId: stand.entityId });
    const lamp = upsert('product', {
      name: 'Lamp',
      exhibitionId,
      supplierExhibitorId: randomUUID(),
      price: '2.350',
      currency: 'USD',
    });
    const links = [lamp.entityId, randomUUID()].map((productId) =>
      upsert('contactProduct', { contactId: person.entityId, productId }),
    );
    await push([show, stand, person, lamp, ...links, removal(stand)], { deviceId: randomUUID() });
    await push([edit(person, { role: 'Buyer' }, { baseUpdatedAt: null })], { deviceId: randomUUID() });
    await http.put('/cards/me', { fields: { name: 'Dina' }, visibleKeys: ['name'], updatedAt: minute(0) });

    const { data } = await http.get('/export');
    assert.deepEqual(data.exhibitor, []);
    assert.deepEqual(
      data.contact.map((one) => [one.id, one.updatedAt, one.exhibitionId, one.exhibitorId]),
      [[person.entityId, minute(1), exhibitionId, null]],
    );
    assert.deepEqual([data.product[0].price, data.product[0].supplierExhibitorId], ['2.350', null]);
    assert.deepEqual(
      data.contactProduct.map(({ id }) => id),
      [links[0].entityId],
    );
    assert.deepEqual(
      data.replacedVersion.map(({ entityId }) => entityId),
      [person.entityId],
    );
    assert.deepEqual(data.publicCard.fields, { name: 'Dina' });
  });
});
