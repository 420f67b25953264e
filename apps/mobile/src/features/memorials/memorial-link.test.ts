import { setServices } from '../../infrastructure/services';
import { parseMemorialLink, parseTypedCode } from './memorial-link';

beforeEach(() => setServices({ appOrigin: 'https://rosemary.example' }));

test.each([
  'https://rosemary.example/m/7K2M9QX4TB',
  'HTTPS://ROSEMARY.EXAMPLE/M/7K2M9QX4TB',
  'https://rosemary.example/m/7K2M9QX4TB/?source=card',
])('reads the slug of %s', (link) => {
  expect(parseMemorialLink(link)).toBe('7K2M9QX4TB');
});

test.each([
  'https://rosemary.example.other.example/m/7K2M9QX4TB',
  'https://rosemary.example@other.example/m/7K2M9QX4TB',
  'http://rosemary.example/m/7K2M9QX4TB',
  'https://rosemary.example:8443/m/7K2M9QX4TB',
  'https://rosemary.example/x/m/7K2M9QX4TB',
  'https://rosemary.example/m/7K2M9',
  '7K2M9QX4TB',
])('refuses the scanned content %s', (content) => {
  expect(parseMemorialLink(content)).toBeNull();
});

test.each(['011m9 qx4tb', 'OIL-M9–QX4TB', ' rosemary.example/m/011M9QX4TB\n'])(
  'reads the typed code %j',
  (text) => {
    expect(parseTypedCode(text)).toBe('011M9QX4TB');
  },
);
