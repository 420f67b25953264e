import type { MediaItem } from '../media/media-item';

export const TILES_PER_ROW = 3;
/** Every fifth row has one large tile, on alternating sides. */
const LARGE_TILE_ROW_INTERVAL = 5;

export interface MosaicRowData {
  type: 'equal' | 'fullWidth' | 'largeFirst' | 'largeLast';
  items: MediaItem[];
  /** The gallery index of `items[0]`. */
  startIndex: number;
}

export type GalleryRow = { key: string } & (
  | { type: 'title'; title: string; count: number }
  | { type: 'recording'; item: MediaItem; index: number }
  | MosaicRowData
);

function selectRowType(rowIndex: number, tileCount: number): MosaicRowData['type'] {
  if (rowIndex === 0) return tileCount < TILES_PER_ROW ? 'fullWidth' : 'largeFirst';
  if (rowIndex % LARGE_TILE_ROW_INTERVAL !== 0 || tileCount < TILES_PER_ROW) return 'equal';
  return (rowIndex / LARGE_TILE_ROW_INTERVAL) % 2 === 0 ? 'largeFirst' : 'largeLast';
}

/** `items` are the loaded photos and videos, out of `totalCount`. */
export function buildGalleryRows(
  recordings: MediaItem[],
  items: MediaItem[],
  totalCount: number,
): GalleryRow[] {
  const rows: GalleryRow[] = [];
  if (recordings.length > 0) {
    rows.push({ key: 'recordings', type: 'title', title: 'Recordings', count: recordings.length });
  }
  recordings.forEach((item, index) => rows.push({ key: item.id, type: 'recording', item, index }));
  if (items.length > 0) {
    rows.push({ key: 'mosaic', type: 'title', title: 'Photos and videos', count: totalCount });
  }
  for (let startIndex = 0; startIndex < items.length; startIndex += TILES_PER_ROW) {
    const rowItems = items.slice(startIndex, startIndex + TILES_PER_ROW);
    const type = selectRowType(startIndex / TILES_PER_ROW, rowItems.length);
    rows.push({ key: `mosaic-${startIndex}`, type, items: rowItems, startIndex });
  }
  return rows;
}
