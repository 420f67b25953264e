"""URLs of media renditions, relative to the app origin. The `media` package serves them."""

from dataclasses import dataclass
from uuid import UUID

from rosemary.core.schemas import ApiModel
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature, verify_signature
from rosemary.memorials.models import Visibility

SIGNATURE_PURPOSE = "media_viewer"


class ImageResponse(ApiModel):
    placeholder: str | None
    small_url: str
    medium_url: str
    large_url: str


@dataclass(frozen=True)
class MediaUrlBuilder:
    """Builds the media URLs of one memorial for one viewer."""

    query_string: str

    def build_url(self, media_id: UUID, rendition_name: str) -> str:
        return f"/media/{media_id}/{rendition_name}{self.query_string}"

    def build_image(self, media_id: UUID, placeholder: str | None) -> ImageResponse:
        """Describe a photo or a video's poster. `placeholder` is its BlurHash."""
        return ImageResponse(
            placeholder=placeholder,
            small_url=self.build_url(media_id, "small.webp"),
            medium_url=self.build_url(media_id, "medium.webp"),
            large_url=self.build_url(media_id, "large.webp"),
        )


def create_media_url_builder(
    settings: Settings, memorial_id: UUID, visibility: Visibility, viewer_id: UUID | None
) -> MediaUrlBuilder:
    """Sign the URLs of a private memorial for `viewer_id`.

    The signature only identifies the viewer; each media request checks that viewer's access.
    """
    if visibility is Visibility.PUBLIC or viewer_id is None:
        return MediaUrlBuilder("")
    signature = create_signature(settings, SIGNATURE_PURPOSE, memorial_id, viewer_id)
    return MediaUrlBuilder(f"?viewer={viewer_id}&signature={signature}")


def verify_viewer_signature(
    settings: Settings, memorial_id: UUID, viewer_id: UUID, signature: str
) -> bool:
    return verify_signature(settings, signature, SIGNATURE_PURPOSE, memorial_id, viewer_id)
