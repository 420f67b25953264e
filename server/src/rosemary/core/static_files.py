"""The fonts and icons of the web pages."""

import hashlib
from functools import cache
from importlib.resources import files

STATIC_FILE_BY_NAME = {
    path.name: path.read_bytes() for path in files("rosemary.core").joinpath("static").iterdir()
}


@cache
def build_static_url(file_name: str) -> str:
    """Return a URL that changes with the file's content, so that it can be cached as immutable."""
    content_hash = hashlib.sha256(STATIC_FILE_BY_NAME[file_name]).hexdigest()[:8]
    return f"/static/{file_name}?v={content_hash}"
