import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { expect, it } from 'vitest';
import { GLYPHS } from './glyphs';

it("gives each icon the place that it has in the library's font", () => {
  expect(glyphMap).toMatchObject(GLYPHS);
});
