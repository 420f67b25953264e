import { MAX_BLOCK_LENGTH, splitIntoBlocks } from './text-blocks';

test('keeps each short line whole', () => {
  expect(splitIntoBlocks('She sang. She sailed\nShe stayed.')).toEqual([
    'She sang. She sailed',
    'She stayed.',
  ]);
});

test.each(['She kept hens. ', '她喜欢花。', 'harbour ', '\u{1F339}'])(
  'splits a long line of %j between repetitions',
  (text) => {
    const block = text.repeat(MAX_BLOCK_LENGTH / [...text].length);

    expect(splitIntoBlocks(block.repeat(3))).toEqual([block, block, block]);
  },
);
