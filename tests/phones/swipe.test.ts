import { beforeEach, expect, test } from 'vitest';
import { launch, perform, settle } from './support/appProcess';
import { addBill, buttonIn, dragOver, storedPayments, swipe, tapAtOnce, touch } from './support/person';
import type { View } from './support/runtime/fabric';
import { byId, textOf } from './support/screen';

const FAR = 160;

const paidDates = () => storedPayments().map(([dueDate]) => dueDate);

/** JavaScript hears of the touches only now, and then of the first one's drag. */
const hearLate = (views: View[], drag: ReturnType<typeof dragOver>) =>
  perform(() => {
    for (const view of views) {
      touch(view, 'Start');
      touch(view, 'Cancel');
    }
    drag.move(FAR);
    drag.end(FAR);
  });

beforeEach(async () => {
  await launch();
  await addBill('Rent', '1200', '2027-02-02');
  await addBill('Gym', '30', '2027-02-05');
  await addBill('Water', '20', '2027-02-09');
});

test('a swipe that is heard late pays the row that it began on', async () => {
  const gym = buttonIn('row-upcoming', 'Gym');
  const drag = dragOver(gym);
  drag.begin();
  await settle();
  await hearLate([gym], drag);
  expect(paidDates()).toEqual(['2027-02-05']);
});

test('a swipe does not pay the bill that took its row after the finger came down', async () => {
  const card = buttonIn('row-upcoming', 'Rent');
  const drag = dragOver(card);
  drag.begin();
  await settle(20);
  // This stands for a write that was under way when the finger came down.
  await perform(() => tapAtOnce(byId('pay-urgent')));
  expect([textOf('row-upcoming'), buttonIn('row-upcoming').tag]).toEqual([
    expect.stringMatching(/^Gym/),
    card.tag,
  ]);
  drag.fail();
  await settle();
  await hearLate([buttonIn('row-upcoming')], drag);
  expect(paidDates()).toEqual(['2027-02-02']);

  await swipe('row-upcoming', FAR);
  expect(paidDates()).toEqual(['2027-02-02', '2027-02-05']);
});

test.each([
  ['another row', () => buttonIn('row-upcoming', 'Gym')],
  ['a heading', () => byId('heading-upcoming')],
])('a swipe on %s does not pay the row that was touched next', async (_place, find) => {
  const drag = dragOver(find());
  drag.begin();
  await hearLate([find(), buttonIn('row-upcoming', 'Water')], drag);
  expect(paidDates()).toEqual([]);
});
