"""The JPEG files that the demo seed uploads."""

import os
from collections.abc import Iterator
from io import BytesIO
from itertools import count, cycle
from pathlib import Path

from gevent.threadpool import ThreadPoolExecutor

from dev.scenes import render_scene

JPEG_QUALITY = 88
JPEG_SUFFIXES = {".jpg", ".jpeg"}


def encode_scene(scene_name: str, seed: int) -> bytes:
    output = BytesIO()
    render_scene(scene_name, seed).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def draw_photos(scene_names: list[str]) -> Iterator[bytes]:
    """Yield a JPEG of each scene, drawing ahead on other threads while the caller uploads."""
    # gevent's executor, because the dev server's monkey patch turns standard threads into greenlets.
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        yield from executor.map(encode_scene, scene_names, count(1))


def read_photos(photo_directory: Path) -> Iterator[bytes]:
    """Return the directory's JPEG files in name order, repeated without end."""
    paths = sorted(path for path in photo_directory.glob("*") if path.suffix.lower() in JPEG_SUFFIXES)
    if not paths:
        raise FileNotFoundError(f"SEED_PHOTO_DIRECTORY ({photo_directory}) contains no .jpg or .jpeg file")
    return (path.read_bytes() for path in cycle(paths))
