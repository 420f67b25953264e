import { filterCountries } from './country-search';

const COUNTRIES = [
  { code: 'CI', name: 'Côte d’Ivoire' },
  { code: 'TT', name: 'Trinidad & Tobago' },
  { code: 'UA', name: 'Ukraine' },
  { code: 'GB', name: 'United Kingdom' },
];

test.each([
  ["cote d'ivoire ", ['CI']],
  ['trinidad and', ['TT']],
  ['U.K.', ['GB', 'UA']],
  ['scot', ['GB']],
  ['', ['CI', 'TT', 'UA', 'GB']],
])('%j finds %j', (text, expectedCodes) => {
  expect(filterCountries(COUNTRIES, text).map(({ code }) => code)).toEqual(expectedCodes);
});
