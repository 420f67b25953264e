import type { Country } from './address';

const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
    .replace(/&/g, 'and')
    .toLowerCase();
}

/** Matches part of a name, an alias or the ISO code, ignoring case and accents. Exact matches lead. */
export function filterCountries(countries: Country[], text: string): Country[] {
  const query = normalizeName(text);
  const exactMatches: Country[] = [];
  const partialMatches: Country[] = [];
  for (const country of countries) {
    const names = [country.name, country.code, ...(ALIASES_BY_CODE[country.code] ?? [])].map(
      normalizeName,
    );
    if (names.includes(query)) exactMatches.push(country);
    else if (names.some((name) => name.includes(query))) partialMatches.push(country);
  }
  return [...exactMatches, ...partialMatches];
}
