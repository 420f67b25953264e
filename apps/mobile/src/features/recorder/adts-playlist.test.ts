import { createAdtsStream } from '../../../dev/testing/adts';
import { buildAdtsPlaylist } from './adts-playlist';

function listTagValues(bytes, tagName) {
  return buildAdtsPlaylist('file:///a.aac', bytes)
    .split('\n')
    .filter((line) => line.startsWith(`#${tagName}:`))
    .map((line) => line.split(':')[1]);
}

test('segments start at frame boundaries', () => {
  expect(listTagValues(createAdtsStream(500), 'EXT-X-BYTERANGE')).toEqual([
    '129000@0',
    '21000@129000',
  ]);
});

test('segment durations follow the sample rate', () => {
  expect(listTagValues(createAdtsStream(500), 'EXTINF')).toEqual(['9.985,', '1.625,']);
});

test.each([603, 750])('omits the last frame of a stream truncated to %d bytes', (byteCount) => {
  const bytes = createAdtsStream(3).subarray(0, byteCount);

  expect(listTagValues(bytes, 'EXT-X-BYTERANGE')).toEqual(['600@0']);
});

test('throws for another format', () => {
  expect(() => buildAdtsPlaylist('file:///a.aac', new Uint8Array(100))).toThrow(/ADTS frame/);
});
