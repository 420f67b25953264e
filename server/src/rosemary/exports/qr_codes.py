import io
from typing import Literal

import segno

from rosemary.plaques.qr_codes import QUIET_ZONE_MODULES

PIXELS_PER_MODULE = 24


def render_qr_code(link: str, image_format: Literal["png", "svg"]) -> bytes:
    buffer = io.BytesIO()
    segno.make_qr(link, error="H").save(
        buffer, kind=image_format, scale=PIXELS_PER_MODULE, border=QUIET_ZONE_MODULES, light="#fff"
    )
    return buffer.getvalue()
