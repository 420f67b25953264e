"""Detects a TIFF whose directories refer to data beyond its end, without decoding it."""

import mmap
import struct
from collections.abc import Iterator
from dataclasses import dataclass

BIG_TIFF_SIGNATURES = (b"II+\0", b"MM\0+")
# (StripOffsets, StripByteCounts) and (TileOffsets, TileByteCounts).
SEGMENT_TAG_PAIRS = ((273, 279), (324, 325))
# SHORT, LONG and LONG8.
STRUCT_CODE_BY_FIELD_TYPE = {3: "H", 4: "I", 16: "Q"}
MAX_CHECKED_DIRECTORY_COUNT = 100
MAX_CHECKED_ENTRY_COUNT = 200


@dataclass(frozen=True)
class TiffReader:
    """Each method raises `EOFError` if it would read beyond the end of `content`."""

    content: mmap.mmap
    byte_order: str
    # The `struct` codes of a file offset and of a directory's entry count.
    offset_code: str
    entry_count_code: str

    def read_integers(self, codes: str, offset: int) -> tuple[int, ...]:
        layout = struct.Struct(self.byte_order + codes)
        if offset + layout.size > len(self.content):
            raise EOFError(f"No {layout.size} bytes at offset {offset}.")
        return layout.unpack_from(self.content, offset)

    def calculate_size(self, codes: str) -> int:
        return struct.calcsize(self.byte_order + codes)

    def read_last_value(self, entry_offset: int) -> tuple[int, int]:
        """Return the tag of a directory entry and its last value, or 0 if it holds no integer."""
        header_codes = f"HH{self.offset_code}"
        tag, field_type, value_count = self.read_integers(header_codes, entry_offset)
        value_code = STRUCT_CODE_BY_FIELD_TYPE.get(field_type)
        if value_code is None or value_count == 0:
            return tag, 0
        value_size = self.calculate_size(value_code)
        offset = entry_offset + self.calculate_size(header_codes)
        # Values that do not fit into the entry are stored at the offset that it holds instead.
        if value_count * value_size > self.calculate_size(self.offset_code):
            (offset,) = self.read_integers(self.offset_code, offset)
        return tag, self.read_integers(value_code, offset + (value_count - 1) * value_size)[0]

    def read_directories(self) -> Iterator[dict[int, int]]:
        """Yield the last value of each tag, for each page."""
        entry_size = self.calculate_size(f"HH{2 * self.offset_code}")
        link_offset = self.calculate_size(self.offset_code)
        for _ in range(MAX_CHECKED_DIRECTORY_COUNT):
            (offset,) = self.read_integers(self.offset_code, link_offset)
            if offset == 0:
                return
            (entry_count,) = self.read_integers(self.entry_count_code, offset)
            offset += self.calculate_size(self.entry_count_code)
            link_offset = offset + entry_count * entry_size
            entry_offsets = range(offset, link_offset, entry_size)[:MAX_CHECKED_ENTRY_COUNT]
            yield dict(map(self.read_last_value, entry_offsets))


def has_truncated_tiff_page(content: mmap.mmap) -> bool:
    """Return whether a directory, or the last strip or tile of its page, is incomplete."""
    byte_order = "<" if content[:2] == b"II" else ">"
    codes = ("Q", "Q") if content[:4] in BIG_TIFF_SIGNATURES else ("I", "H")
    try:
        return any(
            values.get(offset_tag, 0) + values.get(size_tag, 0) > len(content)
            for values in TiffReader(content, byte_order, *codes).read_directories()
            for offset_tag, size_tag in SEGMENT_TAG_PAIRS
        )
    except EOFError:
        return True
