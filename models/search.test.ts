import { createMatcher, createSearchText } from './search';

const searchText = createSearchText(['Café Müller', null, '7 Quay Road'], '+1 (503) 555-0142');

test.each(['cafe muller', 'MÜLLER', 'quay café', '5550142', '(503) 555-0142', ''])(
  'the query "%s" matches',
  (query) => {
    expect(createMatcher(query)(searchText)).toBe(true);
  },
);

test.each(['miller', 'cafe bakery', '555-0143', '+'])('the query "%s" does not match', (query) => {
  expect(createMatcher(query)(searchText)).toBe(false);
});
