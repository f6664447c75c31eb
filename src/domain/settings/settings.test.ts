import { expect, it } from 'vitest';
import { readSetting } from './settings';

it('reads a stored setting', () => {
  expect([readSetting('reminderTime', '"18:30"'), readSetting('defaultOffsets', '[]')]).toEqual([
    { reminderTime: '18:30' },
    { defaultOffsets: [] },
  ]);
});

it.each([
  ['reminderTime', '"25:00"'],
  ['defaultOffsets', '[2]'],
  ['currency', '"XYZ"'],
  ['theme', '{broken'],
  ['hideAmounts', '"yes"'],
  ['language', null],
] as const)('passes over %s stored as %s', (name, stored) => expect(readSetting(name, stored)).toEqual({}));
