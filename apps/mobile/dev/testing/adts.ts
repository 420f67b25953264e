/** Returns `frameCount` mono AAC frames of 300 bytes at 44.1 kHz, with zeroed payloads. */
export function createAdtsStream(frameCount) {
  const frame = Buffer.alloc(300);
  frame.set([0xff, 0xf1, 0x50, 0x40, 0x25, 0x9f, 0xfc]);
  return Buffer.concat(Array(frameCount).fill(frame));
}
