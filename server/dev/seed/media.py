"""Profile photos, galleries, a video and a recording. The worker creates their renditions."""

import asyncio
import hashlib
from pathlib import Path
from uuid import uuid4

from sqlalchemy import update

from rosemary.core.context import AppContext
from rosemary.core.storage import open_staging_directory
from rosemary.core.transactions import open_transaction
from rosemary.media.ffmpeg import run_program
from rosemary.media.models import MediaItem
from rosemary.media.multipart import ReceivedFile
from rosemary.media.uploads import Upload, store_upload
from rosemary.memorials.models import Memorial
from rosemary.memorials.versions import increment_content_version

IMAGE_DIRECTORY = Path(__file__).parent / "media"
PROFILE_PHOTO_BY_KEY = {"ada": "portrait-1", "samuel": "portrait-2", "ines": "portrait-3"}
CAPTIONS_BY_KEY = {
    "ada": {
        "cottage-garden": "The garden on Harbour Row, the summer the sweet peas won a prize",
        "spring-blossom": "The cherry tree her last class planted for her",
        "harbour-evening": "Saltby harbour from her kitchen window",
        "lavender-rows": "Provence, 1987. She brought a cutting home in her sponge bag",
        "lighthouse": "Her Sunday walk, in all weathers",
        "poppy-field": "The long way to school",
        "autumn-orchard": "Apple day with the grandchildren",
        "winter-night": "The Christmas we were all snowed in",
    },
    "samuel": {
        "harbour-evening": "The Ada May, the last boat he built",
        "mountain-lake": "Where he went fishing and never caught a thing",
        "autumn-orchard": "",
    },
    "ines": {
        "hills-at-dawn": "Driving home after a night on call",
        "mountain-lake": "The lakes of Covadonga, where she grew up",
        "poppy-field": "Our first picnic",
        "spring-blossom": "",
    },
    "tobias": {"lighthouse": "The Saltby light"},
}
PAN_FILTER = "loop=149:1,setpts=N/25/TB,crop=1280:720:2*n:300"
# Plays the notes of a major chord, two a second, each fading like a music box.
MELODY_SOURCE = (
    "aevalsrc='0.3*sin(2*PI*131*(4+mod(floor(2*t)*floor(1+t/3),3))*t)*exp(-8*mod(t,0.5))'"
    ":sample_rate=16000:duration=18"
)


async def generate_video(path: Path) -> None:
    await run_program(
        *("ffmpeg", "-v", "error", "-i", str(IMAGE_DIRECTORY / "harbour-evening.jpg")),
        *("-vf", PAN_FILTER, "-pix_fmt", "yuv420p", "-preset", "ultrafast", path),
    )


async def generate_recording(path: Path) -> None:
    await run_program("ffmpeg", "-v", "error", "-f", "lavfi", "-i", MELODY_SOURCE, path)


def stage_file(source_path: Path, staging_directory: Path) -> ReceivedFile:
    content = source_path.read_bytes()
    path = staging_directory / source_path.name
    path.write_bytes(content)
    return ReceivedFile(path, path.name, len(content), hashlib.sha256(content).hexdigest())


async def upload_file(
    context: AppContext,
    memorial: Memorial,
    path: Path,
    caption: str = "",
    is_profile_photo: bool = False,
) -> None:
    upload = Upload(uuid4(), memorial.id, memorial.owner_id, is_profile_photo=is_profile_photo)
    async with open_staging_directory(context.settings, f"seed-{upload.media_id}") as directory:
        await store_upload(context, upload, await asyncio.to_thread(stage_file, path, directory))
    if caption:
        async with open_transaction(context) as session:
            await session.execute(
                update(MediaItem).where(MediaItem.id == upload.media_id).values(caption=caption)
            )
            await increment_content_version(session, memorial.id)


async def seed_media(context: AppContext, memorials: dict[str, Memorial]) -> None:
    """Upload the files of `memorials`, which must be committed."""
    for key, name in PROFILE_PHOTO_BY_KEY.items():
        path = IMAGE_DIRECTORY / f"{name}.jpg"
        await upload_file(context, memorials[key], path, is_profile_photo=True)
    for key, captions in CAPTIONS_BY_KEY.items():
        for name, caption in captions.items():
            await upload_file(context, memorials[key], IMAGE_DIRECTORY / f"{name}.jpg", caption)
    async with open_staging_directory(context.settings, f"seed-{uuid4()}") as directory:
        video_path, recording_path = directory / "regatta.mp4", directory / "music-box.wav"
        await asyncio.gather(generate_video(video_path), generate_recording(recording_path))
        await upload_file(context, memorials["ada"], video_path, "Regatta evening, 2019")
        await upload_file(context, memorials["ada"], recording_path, "Her mother’s music box")
