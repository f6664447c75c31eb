import { expect, test } from 'vitest';
import { createRandom } from '../support/household';
import { launch, perform } from './support/appProcess';
import { device } from './support/device';
import { addBill, flip, press, tap, type } from './support/person';
import type { View } from './support/runtime/fabric';
import { findAll, wordsIn } from './support/screen';

const STEPS = 400;
const TEXTS = ['12.50', '3', 'Water'];

const isField = ({ name }: View) => /TextInput/.test(name);
const isSwitch = ({ name }: View) => /Switch/.test(name);
const isControl = (view: View) =>
  !view.props.accessibilityState?.disabled &&
  (isField(view) ||
    isSwitch(view) ||
    /^(button|tab|radio|checkbox|switch)$/.test(view.props.role ?? view.props.accessibilityRole));

/** The days of a calendar, the options of a list and so on count as one control. */
const kindOf = ({ props }: View): string =>
  props.testID?.replace(/^(calendar-day|option|category|language)-.*/, '$1') ?? 'unnamed';

// It asserts little itself: what it looks for is anything thrown, logged or emptied, on screens that no other test opens.
test('a person who tries every control meets no error', async () => {
  const random = createRandom(Number(process.env.SEED ?? 1));
  const uses = new Map<string, number>();
  const usesOf = (view: View) => uses.get(kindOf(view)) ?? 0;

  async function useOneControl() {
    const controls = findAll(isControl);
    const fewest = Math.min(...controls.map(usesOf));
    const view = random.pick(controls.filter((control) => usesOf(control) === fewest));
    uses.set(kindOf(view), fewest + 1);
    // Deleting everything would leave little to try.
    if (view.props.testID === 'delete-all') return;
    if (isField(view)) await type(view.props.testID, random.pick(TEXTS));
    else await (isSwitch(view) ? flip(view.props.testID) : press(view));
  }

  device.files.willPick(device.files.shared);
  await launch();
  await addBill('Rent', '1200', '2027-01-20');
  await addBill('Gym', '30', '2027-01-25');
  await addBill('Phone', '45', '2027-02-02');
  await tap('pay-urgent');
  for (let step = 0; step < STEPS; step += 1) {
    const alert = device.system.alerts.shift();
    if (alert) await perform(random.pick(Object.values(alert.buttons)));
    else if (device.files.isSharing()) await perform(device.files.closeShareSheet);
    else await useOneControl();
    expect(device.problems, wordsIn()).toEqual([]);
  }
  expect(uses.size).toBeGreaterThan(80);
});
