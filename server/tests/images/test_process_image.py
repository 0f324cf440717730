import subprocess
import sys
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageCms, ImageOps

from knipsfest.photos.images import TooManyPixelsError, UnsupportedImageError, Variant, process_image
from tests.images.jpeg_factory import (
    QUADRANT_COLORS,
    create_exif,
    create_quadrant_image,
    decode_jpeg,
    encode_jpeg,
    insert_segment,
    set_declared_size,
)

ICC_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
# Orientation 1 takes the lossless path, orientation 6 the one that re-encodes.
for_both_paths = pytest.mark.parametrize("orientation", [1, 6])
for_each_variant = pytest.mark.parametrize("variant", list(Variant))


def read_quadrant_colors(image):
    width, height = image.size
    centers = [(width * x // 4, height * y // 4) for y in (1, 3) for x in (1, 3)]
    return [image.convert("RGB").getpixel(center) for center in centers]


def approximate_colors(colors):
    return [pytest.approx(color, abs=12) for color in colors]


@for_each_variant
@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_ends_upright(orientation, variant):
    data = encode_jpeg(exif=create_exif(orientation))
    displayed = ImageOps.exif_transpose(decode_jpeg(data))

    stored = decode_jpeg(process_image(data).variants[variant])

    assert stored.size == displayed.size
    assert read_quadrant_colors(stored) == approximate_colors(read_quadrant_colors(displayed))


def test_dimensions_are_the_displayed_ones():
    processed = process_image(encode_jpeg(create_quadrant_image(96, 64), exif=create_exif(6)))

    assert (processed.width, processed.height) == (64, 96)


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((2560, 1920), [(512, 384), (1280, 960), (2560, 1920)]),
        ((3000, 4000), [(384, 512), (960, 1280), (1920, 2560)]),
        ((2561, 100), [(512, 20), (1280, 50), (2560, 100)]),
        ((800, 600), [(512, 384), (800, 600), (800, 600)]),
        ((6000, 1), [(512, 1), (1280, 1), (2560, 1)]),
        ((1, 1), [(1, 1), (1, 1), (1, 1)]),
    ],
)
def test_variants_fit_their_long_edge_and_are_never_upscaled(size, expected_sizes):
    variants = process_image(encode_jpeg(create_quadrant_image(*size))).variants

    assert [decode_jpeg(variants[variant]).size for variant in Variant] == expected_sizes


@pytest.mark.parametrize("options", [{}, {"progressive": True}, {"restart_marker_rows": 1}])
def test_upright_image_within_the_limit_is_not_reencoded(options):
    data = encode_jpeg(quality=93, exif=create_exif(), **options)

    assert process_image(data).variants[Variant.ORIGINAL] == encode_jpeg(quality=93, **options)


@for_each_variant
@for_both_paths
def test_metadata_is_removed(orientation, variant):
    data = encode_jpeg(exif=create_exif(orientation), xmp=b"<x>private xmp</x>", comment=b"private comment")

    assert b"private" not in process_image(data).variants[variant]


@for_each_variant
@for_both_paths
def test_icc_profile_is_kept(orientation, variant):
    data = encode_jpeg(exif=create_exif(orientation), icc_profile=ICC_PROFILE)

    assert decode_jpeg(process_image(data).variants[variant]).info["icc_profile"] == ICC_PROFILE


def test_multi_picture_file_keeps_only_its_first_image():
    data = encode_jpeg(image_format="MPO", save_all=True, append_images=[Image.new("L", (48, 32))])

    assert process_image(data).variants[Variant.ORIGINAL] == encode_jpeg()


def test_video_after_the_image_is_dropped():
    data = encode_jpeg() + b"\x00\x00\x00\x18ftypmp42" + b"\xff\xd9video frames"

    assert process_image(data).variants[Variant.ORIGINAL] == encode_jpeg()


@for_each_variant
def test_cmyk_image_is_converted_to_rgb(variant):
    data = encode_jpeg(create_quadrant_image().convert("CMYK"))

    stored = decode_jpeg(process_image(data).variants[variant])

    assert stored.mode == "RGB"
    assert read_quadrant_colors(stored) == approximate_colors(QUADRANT_COLORS)


def test_cmyk_image_with_an_unusable_profile_is_refused():
    data = encode_jpeg(create_quadrant_image().convert("CMYK"), icc_profile=b"not a profile")

    with pytest.raises(UnsupportedImageError, match="ICC profile"):
        process_image(data)


@pytest.mark.parametrize(
    ("image", "expected_color"),
    [(Image.new("L", (40, 40), 0x80), "#808080"), (Image.new("RGB", (40, 40), (254, 0, 0)), "#fe0000")],
)
def test_average_color_is_hexadecimal_rgb(image, expected_color):
    assert process_image(encode_jpeg(image)).average_color == expected_color


@pytest.mark.parametrize("exif_payload", [b"", b"II", b"garbage!", b"MM\x00\x2a\x00"])
def test_unreadable_exif_counts_as_upright(exif_payload):
    data = insert_segment(encode_jpeg(), 0xE1, b"Exif\0\0" + exif_payload)

    assert process_image(data).variants[Variant.ORIGINAL] == encode_jpeg()


@pytest.mark.parametrize(
    "data",
    [b"", b"plain text", encode_jpeg(image_format="PNG"), b"\x00\x00\x00\x18ftypheic", encode_jpeg()[:-40]],
    ids=["empty", "text", "png", "heic", "truncated"],
)
def test_anything_but_a_complete_jpeg_is_refused(data):
    with pytest.raises(UnsupportedImageError):
        process_image(data)


@pytest.mark.parametrize("size", [(10_000, 5_001), (65_000, 65_000)])
def test_pixel_count_above_the_limit_is_refused(size):
    with pytest.raises(TooManyPixelsError, match="50000000"):
        process_image(set_declared_size(encode_jpeg(), *size))


def test_pixel_count_at_the_limit_is_accepted():
    processed = process_image(encode_jpeg(Image.new("L", (10_000, 5_000))))

    assert (processed.width, processed.height) == (2560, 1280)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@settings(max_examples=300, deadline=None, derandomize=True)
@given(st.dictionaries(st.integers(0, 1500), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupted_file_is_refused_or_stored_decodable(replacements):
    data = bytearray(encode_jpeg(exif=create_exif(6), icc_profile=ICC_PROFILE))
    for offset, value in replacements.items():
        data[offset % len(data)] = value

    with suppress(UnsupportedImageError, TooManyPixelsError):
        processed = process_image(bytes(data))
        assert decode_jpeg(processed.variants[Variant.ORIGINAL]).size == (processed.width, processed.height)


def test_event_loop_keeps_running_while_an_image_is_processed(pytestconfig):
    # Monkey patching is process-wide, so this needs its own interpreter.
    script = """
from gevent import monkey; monkey.patch_all()
import gevent, sys
from knipsfest.photos.images import process_image
other_request = gevent.spawn(print, "other request")
process_image(sys.stdin.buffer.read())
print("image")
"""
    data = encode_jpeg(create_quadrant_image(2560, 1920))

    output = subprocess.check_output([sys.executable, "-c", script], input=data, cwd=pytestconfig.rootpath)

    assert output.splitlines() == [b"other request", b"image"]


def test_refusal_under_gevent_reaches_the_caller_and_prints_nothing(pytestconfig):
    script = """
from gevent import monkey; monkey.patch_all()
from knipsfest.photos.images import UnsupportedImageError, process_image
try:
    process_image(b"plain text")
except UnsupportedImageError:
    print("refused")
"""

    output = subprocess.check_output(
        [sys.executable, "-c", script], stderr=subprocess.STDOUT, cwd=pytestconfig.rootpath
    )

    assert output == b"refused\n"
