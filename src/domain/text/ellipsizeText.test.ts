import { ellipsizeText } from './ellipsizeText';

it.each([
  ['槍ヶ岳山', '槍ヶ岳山'],
  ['槍ヶ岳山荘', '槍ヶ岳…'],
  ['奥の𠮷野山', '奥の…'],
])('shortens %s to %s', (text, expected) => {
  expect(ellipsizeText(text, 4)).toBe(expected);
});
