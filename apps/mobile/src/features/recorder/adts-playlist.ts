/** Indexes an ADTS stream as an HLS playlist of byte ranges. */
const HEADER_BYTES = 7;
const SAMPLES_PER_FRAME = 1024;
/** Indexed by the header's `sampling_frequency_index`. */
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const SEGMENT_DURATION_SEC = 10;

interface Segment {
  offset: number;
  byteCount: number;
  durationSec: number;
}

/** Returns undefined unless a complete frame starts at `offset`. */
function parseFrame(stream: DataView, offset: number): Segment | undefined {
  if (offset + HEADER_BYTES > stream.byteLength) return undefined;
  const hasSyncWord = stream.getUint16(offset) >>> 4 === 0xfff;
  const sampleRate = SAMPLE_RATES[(stream.getUint8(offset + 2) >>> 2) & 0xf];
  const byteCount = (stream.getUint32(offset + 2) >>> 5) & 0x1fff;
  const isComplete = byteCount >= HEADER_BYTES && offset + byteCount <= stream.byteLength;
  if (!hasSyncWord || !sampleRate || !isComplete) return undefined;
  return { offset, byteCount, durationSec: SAMPLES_PER_FRAME / sampleRate };
}

function listSegments(stream: DataView): Segment[] {
  const segments: Segment[] = [];
  let frame = parseFrame(stream, 0);
  while (frame) {
    const segment = segments.at(-1);
    if (segment && segment.durationSec + frame.durationSec <= SEGMENT_DURATION_SEC) {
      segment.byteCount += frame.byteCount;
      segment.durationSec += frame.durationSec;
    } else {
      segments.push({ ...frame });
    }
    frame = parseFrame(stream, frame.offset + frame.byteCount);
  }
  return segments;
}

/** `bytes` is the content of `streamUri`. A truncated last frame is omitted. */
export function buildAdtsPlaylist(streamUri: string, bytes: Uint8Array): string {
  const segments = listSegments(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  if (segments.length === 0) throw new Error('bytes does not start with an ADTS frame.');
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:4',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    ...segments.flatMap(({ offset, byteCount, durationSec }) => [
      `#EXTINF:${durationSec.toFixed(3)},`,
      `#EXT-X-BYTERANGE:${byteCount}@${offset}`,
      streamUri,
    ]),
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}
