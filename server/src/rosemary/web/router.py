import mimetypes

from fastapi import APIRouter, Response

from rosemary.core.errors import NotFoundError
from rosemary.core.static_files import STATIC_FILE_BY_NAME

router = APIRouter(include_in_schema=False)


@router.get("/static/{file_name}")
async def get_static_file(file_name: str) -> Response:
    if file_name not in STATIC_FILE_BY_NAME:
        raise NotFoundError("file_name is not a static file.")
    return Response(
        STATIC_FILE_BY_NAME[file_name],
        media_type=mimetypes.guess_type(file_name)[0],
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
