import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOverdue, EMPTY_COLUMNS, toCard, updateColumns } from '#common/followUps/board.js';
import { addDays } from '#common/days.js';
import { isOverdue } from '#common/followUps/rules.js';

const TODAY = '2027-04-20';

const cardOf = (id, days, metOn = '2027-04-01') =>
  toCard(
    { id, followUpState: 'New', createdAt: `${metOn}T08:00:00.000Z` },
    days === null ? [] : [{ id, nextActionDue: addDays(TODAY, days) }],
  );

test('overdue comes first, then the due date, then the most recently met', () => {
  const ordered = [
    cardOf('f', -3),
    cardOf('e', -1),
    cardOf('d', 0, '2027-04-02'),
    cardOf('c', 0),
    cardOf('b', null, '2027-04-02'),
    cardOf('a', null),
  ];
  const { New } = updateColumns(EMPTY_COLUMNS, [], ordered.toReversed());
  assert.deepEqual(New, ordered);
  assert.equal(countOverdue(New, TODAY), 2);
});

test('changing many cards at once gives the same column as changing them one by one', () => {
  const before = Array.from({ length: 90 }, (_none, index) => cardOf(`p${index}`, (index % 7) - 3));
  const leaving = before.filter((_card, index) => index % 2);
  const arriving = leaving.map(({ id }, index) => cardOf(id, (index % 5) - 2));
  const columns = updateColumns(EMPTY_COLUMNS, [], before);
  const { New } = updateColumns(columns, leaving, arriving);
  assert.deepEqual(New, leaving.reduce((last, card, index) => updateColumns(last, [card], [arriving[index]]), columns).New);
  assert.equal(countOverdue(New, TODAY), New.filter(({ contact, action: next }) => isOverdue(contact, next, TODAY)).length);
});
