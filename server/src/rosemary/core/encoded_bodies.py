"""Response bodies that are compressed and hashed once, and can then be sent many times."""

import hashlib
import re
from collections.abc import Mapping
from dataclasses import dataclass

from fastapi import Request, Response
from zlib_ng import zlib_ng

GZIP_LEVEL = 6
# Adding 16 selects the gzip container.
GZIP_WINDOW_BITS = 16 + zlib_ng.MAX_WBITS
# Matches "gzip" in Accept-Encoding unless its quality is zero.
ACCEPTED_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


@dataclass(frozen=True)
class EncodedBody:
    content: bytes
    gzip_content: bytes
    content_hash: str

    def build_response(
        self, request: Request, media_type: str, headers: Mapping[str, str]
    ) -> Response:
        """Return 304 if the client has this body, otherwise the encoding that it accepts."""
        entity_tag = f'"{self.content_hash}"'
        # The tag is weak because both encodings share it.
        all_headers = {**headers, "ETag": f"W/{entity_tag}", "Vary": "Accept-Encoding"}
        if entity_tag in request.headers.get("If-None-Match", ""):
            return Response(status_code=304, headers=all_headers)
        if ACCEPTED_GZIP.search(request.headers.get("Accept-Encoding", "")):
            all_headers["Content-Encoding"] = "gzip"
            return Response(self.gzip_content, headers=all_headers, media_type=media_type)
        return Response(self.content, headers=all_headers, media_type=media_type)


def encode_body(text: str) -> EncodedBody:
    content = text.encode()
    return EncodedBody(
        content=content,
        gzip_content=zlib_ng.compress(content, GZIP_LEVEL, GZIP_WINDOW_BITS),
        content_hash=hashlib.sha256(content).hexdigest()[:32],
    )
