import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { assertRefused, onEachBackend, signUp } from '../support/backends.js';
import { contact, contacts, edit, exhibition, minute, namesIn, removal, statusesOf, upsert } from '../support/changes.js';

const PHONE = { deviceId: '11111111-1111-4111-8111-111111111111' };
const LAPTOP = { deviceId: '22222222-2222-4222-8222-222222222222' };

const replacedIn = ({ data }) =>
  data.records.filter(({ entity }) => entity === 'replacedVersion').map(({ payload }) => payload.payload.name);

onEachBackend('Push', (backend) => {
  /** An account with one contact that both devices have seen. */
  async function withSharedContact() {
    const owner = await signUp(backend);
    const first = contact('First', { seq: 1, baseUpdatedAt: null });
    const {
      data: { head },
    } = await owner.push([first], PHONE);
    const rename = (name, at, seq = 2) => edit(first, { name }, { updatedAt: minute(at), baseUpdatedAt: minute(0), seq });
    return { ...owner, first, head, rename };
  }

  it('fills in defaults, and sends the record back only if it differs from what was sent', async () => {
    const { push } = await signUp(backend);
    const sparse = contact();
    const { record } = (await push([sparse])).data.results[0];
    assert.deepEqual([record.payload.followUpState, record.payload.tags, record.updatedAt], ['New', [], minute(0)]);
    const { data } = await push([edit(sparse, { ...record.payload, role: 'Buyer' })]);
    assert.deepEqual(data.results, [{ status: 'applied' }]);
    assert.deepEqual(Object.keys(data), ['serverTime', 'head', 'results']);
  });

  it('is plain last-write-wins for a change with only five fields', async () => {
    const { push, pull } = await signUp(backend);
    const later = contact('Later', { updatedAt: minute(5) });
    const answer = await push([later, edit(later, { name: 'Earlier' })]);
    assert.deepEqual(statusesOf(answer), ['applied', 'superseded']);
    assert.equal(answer.data.results[1].record.payload.name, 'Later');
    assert.deepEqual(namesIn(await pull()), ['Later']);
  });

  it('writes nothing for a repeat, even after another edit', async () => {
    const { push, first, head, rename } = await withSharedContact();
    assert.equal((await push([first], PHONE)).data.head, head);
    const edited = await push([rename('Laptop', 1)], LAPTOP);
    const late = await push([first], PHONE);
    assert.deepEqual([statusesOf(late), late.data.head], [['superseded'], edited.data.head]);
  });

  it('keeps the loser of a conflict once, whichever arrives first', async () => {
    for (const [phoneAt, standing, replaced] of [
      [9, 'Phone', 'Laptop'],
      [1, 'Laptop', 'Phone'],
      [5, 'Laptop', 'Phone'],
    ]) {
      const { push, pull, rename } = await withSharedContact();
      await push([rename('Laptop', 5)], LAPTOP);
      await push([rename('Phone', phoneAt)], PHONE);
      await push([rename('Phone', phoneAt)], PHONE);
      const all = await pull();
      assert.deepEqual([namesIn(all).filter(Boolean), replacedIn(all)], [[standing], [replaced]]);
    }
  });

  it("sees no conflict in a device's own earlier write, or in the same content", async () => {
    const { push, pull, rename } = await withSharedContact();
    await push([rename('Once', 1)], PHONE);
    await push([rename('Twice', 2, 3)], PHONE);
    await push([rename('Twice', 3)], LAPTOP);
    assert.deepEqual(namesIn(await pull()), ['Twice']);
  });

  it('stamps no later than now, and always after the version before', async () => {
    const { push, rename } = await withSharedContact();
    const ahead = (await push([contact('Ahead', { updatedAt: '2999-01-01T00:00:00.000Z' })])).data;
    assert.ok(ahead.results[0].record.updatedAt <= ahead.serverTime);
    const behind = (await push([rename('Behind', -60)], LAPTOP)).data;
    assert.equal(Date.parse(behind.results[0].record.updatedAt), Date.parse(minute(0)) + 1);
  });

  it("answers `since` with a page that has earlier writes and new replaced versions, but not this request's own", async () => {
    const { push, pull, rename } = await withSharedContact();
    await push([contact('Earlier')], PHONE);
    await push([rename('Laptop', 1)], LAPTOP);
    const answer = await push([contact('Own'), rename('Phone', 2)], { ...PHONE, since: null });
    assert.deepEqual([namesIn(answer), replacedIn(answer)], [['Earlier', undefined], ['Laptop']]);
    assert.deepEqual([answer.data.hasMore, answer.data.plan, answer.data.cursor], [false, 'free', answer.data.head]);
    assert.deepEqual((await pull({ since: answer.data.cursor })).data.records, []);
  });

  it('lets a replaced version be dismissed, and made by a device', async () => {
    const { push, rename } = await withSharedContact();
    await push([rename('Laptop', 5)], LAPTOP);
    const replaced = (await push([rename('Phone', 1)], { ...PHONE, since: null })).data.records.at(-1);
    const answer = await push(
      [removal(replaced, { updatedAt: '2999-01-01T00:00:00.000Z' }), upsert('replacedVersion', replaced.payload)],
      LAPTOP,
    );
    assert.deepEqual(statusesOf(answer), ['applied', 'applied']);
  });

  it('tells an app that is too old to update, and applies nothing', async () => {
    const { push, pull } = await signUp(backend);
    const { status, data } = await push([contact('Too old')], { protocol: 0 });
    assert.deepEqual([status, data.code, (await pull()).data.records], [426, 'update_needed', []]);
  });

  it('rejects a bad change and goes on', async () => {
    const { push, pull } = await signUp(backend);
    const bad = [contact(' '), contact('x'.repeat(501)), contact('Bad id', { entityId: '7' }), upsert('invoice', {}), null];
    const answer = await push([...bad, contact('Good')]);
    assert.deepEqual([answer.status, statusesOf(answer)], [200, [...bad.map(() => 'rejected'), 'applied']]);
    assert.match(answer.data.results[0].message, /Name/);
    assert.deepEqual(namesIn(await pull()), ['Good']);
  });

  it('keeps accounts apart, even under the same id', async () => {
    const [mine, theirs] = await Promise.all([signUp(backend), signUp(backend)]);
    const shared = contact('Mine');
    const { head } = (await mine.push([shared])).data;
    await theirs.push([edit(shared, { name: 'Theirs', ownerId: mine.user.id }), removal(shared)]);
    assert.deepEqual(namesIn(await mine.pull()), ['Mine']);
    assertRefused(await theirs.pull({ since: head }), 410, 'cursor_unknown');
  });

  it('refuses what is over the free limit with its children, and applies the rest', async () => {
    const { push, pull } = await signUp(backend);
    const [second, extra] = [exhibition('Second'), contact('26th')];
    await push([exhibition(), ...contacts(24)]);
    const answer = await push([
      second,
      upsert('exhibitor', { company: 'Lamps', exhibitionId: second.entityId }),
      upsert('contact', { name: '25th', exhibitionId: second.entityId }),
      extra,
      upsert('meeting', { contactId: extra.entityId }),
    ]);
    assertRefused(answer, 409, 'over_limit');
    assert.deepEqual(statusesOf(answer), ['over_limit', 'over_limit', 'applied', 'over_limit', 'over_limit']);
    assert.equal((await pull()).data.records.length, 26);
  });

  it('takes a refused change once there is room, and lets a downgraded account edit and delete', async () => {
    const { push, user } = await signUp(backend);
    const [people, extra] = [contacts(25), contact('26th', { seq: 1, baseUpdatedAt: null })];
    assert.equal((await push([...people, extra], PHONE)).status, 409);
    await backend.services.accounts.setPlan(user.email, 'paid');
    assert.deepEqual(statusesOf(await push([extra], PHONE)), ['applied']);
    await backend.services.accounts.setPlan(user.email, 'free');
    const answer = await push([edit(people[0], { role: 'Buyer' }), removal(people[1]), contact(), removal(people[2]), contact()]);
    assert.deepEqual(statusesOf(answer), ['applied', 'applied', 'over_limit', 'applied', 'applied']);
  });

  it('holds the limit against pushes at once', async () => {
    const { push, pull } = await signUp(backend);
    await Promise.all(Array.from({ length: 8 }, () => push(contacts(5), { deviceId: randomUUID() })));
    assert.equal((await pull()).data.records.length, 25);
  });
});
