"""The bundled artworks. Each SVG file has a title and one filled path."""

from dataclasses import dataclass
from pathlib import Path
from xml.etree import ElementTree

ARTWORK_DIRECTORY = Path(__file__).parent / "artworks"


@dataclass(frozen=True)
class Artwork:
    id: str
    name: str
    width: int
    height: int
    path: str
    svg: str

    @property
    def image_url(self) -> str:
        return f"/artworks/{self.id}.svg"


def read_artwork(file_path: Path) -> Artwork:
    svg = file_path.read_text(encoding="utf-8")
    root = ElementTree.fromstring(svg)
    title, path = root
    _, _, width, height = map(int, root.attrib["viewBox"].split())
    return Artwork(file_path.stem, "".join(title.itertext()), width, height, path.attrib["d"], svg)


ARTWORKS = {path.stem: read_artwork(path) for path in sorted(ARTWORK_DIRECTORY.glob("*.svg"))}


def get_artwork_name(artwork_id: str | None) -> str | None:
    return None if artwork_id is None else ARTWORKS[artwork_id].name
