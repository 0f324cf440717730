from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from knipsfest.photos.jpeg_segments import (
    MAX_SCAN_COUNT,
    MAX_SEGMENT_COUNT,
    MalformedJpegError,
    Segment,
    parse_segments,
    strip_metadata,
)
from tests.images.jpeg_factory import decode_jpeg, encode_jpeg, encode_segment, insert_segment

clean_files = st.sampled_from([encode_jpeg(), encode_jpeg(progressive=True), encode_jpeg(restart_marker_rows=1)])
# Payloads may contain marker bytes, as an embedded EXIF thumbnail does.
payloads = st.lists(st.binary(max_size=20) | st.sampled_from([b"\xff\xd9", b"\xff\xda"]), max_size=5).map(b"".join)
metadata_segments = st.builds(
    Segment,
    marker=st.sampled_from([*range(0xE0, 0xF0), 0xFE]),
    payload=payloads.map(lambda payload: b"metadata" + payload),
)


def strip_file(data):
    return strip_metadata(parse_segments(data))


@given(clean_files, st.lists(st.tuples(st.integers(0, 30), metadata_segments), max_size=6))
def test_metadata_segments_are_removed_at_any_position(clean_file, insertions):
    segments = parse_segments(clean_file)
    for index, segment in insertions:
        segments.insert(index, segment)
    data = b"\xff\xd8" + b"".join(segment.to_bytes() for segment in segments) + b"\xff\xd9"

    assert strip_file(data) == clean_file


@given(clean_files, payloads)
def test_trailing_data_is_removed(clean_file, trailing_data):
    assert strip_file(clean_file + trailing_data) == clean_file


@given(clean_files, st.data())
def test_file_truncated_at_any_length_is_refused(clean_file, data):
    length = data.draw(st.integers(0, len(clean_file) - 1))

    with pytest.raises(MalformedJpegError):
        parse_segments(clean_file[:length])


@given(clean_files, st.integers(2, 600), payloads)
def test_stripping_a_damaged_file_twice_changes_nothing_more(clean_file, offset, inserted_bytes):
    with suppress(MalformedJpegError):
        stripped = strip_file(clean_file[:offset] + inserted_bytes + clean_file[offset:])
        assert strip_file(stripped) == stripped


def test_padding_between_segments_is_removed():
    clean_file = encode_jpeg()

    assert strip_file(clean_file.replace(b"\xff\xdb", b"\x00padding\xff\xff\xdb", 1)) == clean_file


def test_jfif_thumbnail_is_removed():
    jfif_with_thumbnail = b"JFIF\0\x01\x01\x00\x00\x01\x00\x01" + b"\x03\x01" + b"thumbnail"

    assert b"thumbnail" not in strip_file(insert_segment(encode_jpeg(), 0xE0, jfif_with_thumbnail))


def test_adobe_color_space_header_is_kept():
    stripped = strip_file(encode_jpeg(keep_rgb=True))

    assert decode_jpeg(stripped).info["adobe_transform"] == 0


def test_excessive_segment_count_is_refused():
    clean_file = encode_jpeg()
    data = clean_file[:2] + encode_segment(0xFE, b"") * MAX_SEGMENT_COUNT + clean_file[2:]

    with pytest.raises(MalformedJpegError, match="segments"):
        parse_segments(data)


def test_excessive_scan_count_is_refused():
    clean_file = encode_jpeg()
    scan = parse_segments(clean_file)[-1].to_bytes()

    with pytest.raises(MalformedJpegError, match="scans"):
        parse_segments(clean_file[:-2] + scan * MAX_SCAN_COUNT + clean_file[-2:])
