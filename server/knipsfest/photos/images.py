"""Turns an uploaded JPEG into the three stored variants: upright, bounded in size and free of metadata."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageStat

from knipsfest.photos.jpeg_segments import MalformedJpegError, Segment, find_exif, parse_segments, strip_metadata
from knipsfest.thread_pool import NativeThreadPool


class Variant(StrEnum):
    THUMBNAIL = "thumbnail"
    MEDIUM = "medium"
    ORIGINAL = "original"


MAX_PIXEL_COUNT = 50_000_000
LONG_EDGES = {Variant.THUMBNAIL: 512, Variant.MEDIUM: 1280, Variant.ORIGINAL: 2560}
JPEG_QUALITIES = {Variant.THUMBNAIL: 75, Variant.MEDIUM: 80, Variant.ORIGINAL: 85}

_TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# One image at a time per worker: decoding a progressive JPEG of 50 megapixels takes up to 400 MB.
_thread_pool = NativeThreadPool(thread_count=1)


class UnsupportedImageError(ValueError):
    """The upload is not a complete, decodable JPEG."""


class TooManyPixelsError(ValueError):
    """The upload's header declares more than `MAX_PIXEL_COUNT` pixels."""


@dataclass(frozen=True)
class ProcessedImage:
    """`width` and `height` are those of the original variant; `average_color` is `#rrggbb`."""

    variants: dict[Variant, bytes]
    width: int
    height: int
    average_color: str


def process_image(data: bytes) -> ProcessedImage:
    """Return the variants of the JPEG `data`, or raise `UnsupportedImageError` or `TooManyPixelsError`."""
    return _thread_pool.run_function(lambda: _create_variants(data))


def _create_variants(data: bytes) -> ProcessedImage:
    try:
        segments = parse_segments(data)
    except MalformedJpegError as error:
        raise UnsupportedImageError(str(error)) from error
    original = strip_metadata(segments)
    transposition = _read_transposition(segments)
    source = _read_header(original)

    image: Image.Image
    if transposition is not None or source.mode == "CMYK" or max(source.size) > LONG_EDGES[Variant.ORIGINAL]:
        image = _decode_image(source, Variant.ORIGINAL)
        if transposition is not None:
            image = image.transpose(transposition)
        width, height = image.size
        original = _encode_image(image, Variant.ORIGINAL)
        image = _shrink_image(image, Variant.MEDIUM)
    else:
        width, height = source.size
        image = _decode_image(source, Variant.MEDIUM)

    medium = _encode_image(image, Variant.MEDIUM)
    image = _shrink_image(image, Variant.THUMBNAIL)
    thumbnail = _encode_image(image, Variant.THUMBNAIL)
    variants = {Variant.THUMBNAIL: thumbnail, Variant.MEDIUM: medium, Variant.ORIGINAL: original}
    return ProcessedImage(variants, width, height, _compute_average_color(image))


def _read_transposition(segments: list[Segment]) -> Image.Transpose | None:
    """Return the operation that makes the image upright. Like a viewer, treat unreadable EXIF as upright."""
    exif = Image.Exif()
    try:
        exif.load(find_exif(segments) or b"")
        return _TRANSPOSITIONS_BY_ORIENTATION.get(exif.get(ExifTags.Base.Orientation, 1))
    except Exception:  # Pillow's EXIF parser raises many unrelated types for damaged data.
        return None


def _read_header(data: bytes) -> Image.Image:
    try:
        source = Image.open(BytesIO(data), formats=["JPEG"])
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"image has far more pixels than the limit of {MAX_PIXEL_COUNT}") from error
    except OSError as error:
        raise UnsupportedImageError("JPEG header is invalid or describes an unsupported kind of image") from error
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError(f"image has {source.width} x {source.height} pixels, the limit is {MAX_PIXEL_COUNT}")
    return source


def _decode_image(source: Image.Image, variant: Variant) -> Image.Image:
    """Decode at the smallest JPEG scale (1/1 to 1/8) that covers `variant`, which skips most of the work."""
    long_edge = max(source.size)
    width, height = (max(1, edge * LONG_EDGES[variant] // long_edge) for edge in source.size)
    source.draft(None, (width, height))
    try:
        source.load()
    except OSError as error:
        raise UnsupportedImageError(f"JPEG data cannot be decoded: {error}") from error
    image = _shrink_image(source, variant)
    return _convert_cmyk_to_srgb(image) if image.mode == "CMYK" else image


def _shrink_image(image: Image.Image, variant: Variant) -> Image.Image:
    """Fit `image` into `variant`, never upscaling."""
    scale = LONG_EDGES[variant] / max(image.size)
    if scale >= 1:
        return image
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    if variant is Variant.THUMBNAIL:
        # Four samples per pixel are enough for the factor of 2.5 from the medium variant, at 40% of a filter's cost.
        return image.resize((width * 2, height * 2), Image.Resampling.NEAREST).reduce(2)
    return image.resize((width, height), Image.Resampling.HAMMING)


def _convert_cmyk_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.pop("icc_profile", None)
    if profile is None:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(profile), ImageCms.createProfile("sRGB"), "CMYK", "RGB")
    except ImageCms.PyCMSError as error:
        raise UnsupportedImageError(f"ICC profile of the CMYK image is invalid: {error}") from error
    return transform.apply(image)


def _encode_image(image: Image.Image, variant: Variant) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITIES[variant], icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _compute_average_color(image: Image.Image) -> str:
    red, green, blue = ImageStat.Stat(image.reduce(8).convert("RGB")).mean
    return f"#{round(red):02x}{round(green):02x}{round(blue):02x}"
