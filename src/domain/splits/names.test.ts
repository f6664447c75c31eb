import { expect, it } from 'vitest';
import { namedLike } from './names';

it('finds a split’s other months whatever the case of their title and group', () => {
  const splits = [
    { title: 'Rent', group: 'Flat' },
    { title: 'rent', group: 'FLAT' },
    { title: 'Rent', group: '' },
    { title: 'Power', group: 'Flat' },
  ];
  expect(namedLike(splits[0], splits)).toEqual(splits.slice(0, 2));
});
