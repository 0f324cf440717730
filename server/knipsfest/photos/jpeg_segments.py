"""Splits a JPEG into its marker segments, to remove metadata without re-encoding the pixels."""

import re
from dataclasses import dataclass

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = 0xDA
APP0, APP1, APP2, APP14 = 0xE0, 0xE1, 0xE2, 0xEE
# Frame headers, Huffman and arithmetic tables, scans, quantization tables, line count and restart interval.
IMAGE_DATA_MARKERS = frozenset(range(0xC0, 0xD0)) | {START_OF_SCAN, 0xDB, 0xDC, 0xDD}

# Cameras write fewer than 200 segments and 20 scans. The decoder passes over the whole image for each scan.
MAX_SEGMENT_COUNT = 1000
MAX_SCAN_COUNT = 64

# 0xFF followed by a stuffed zero, a restart marker or a fill byte does not start a segment.
_MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
_JFIF_FIELDS_LENGTH = 12
_JFIF_EMPTY_THUMBNAIL = b"\x00\x00"
_ADOBE_FIELDS_LENGTH = 12


class MalformedJpegError(ValueError):
    """The bytes are not a complete JPEG."""


@dataclass(frozen=True)
class Segment:
    marker: int
    payload: bytes
    scan_data: bytes = b""

    def to_bytes(self) -> bytes:
        length = len(self.payload) + 2
        return bytes([0xFF, self.marker]) + length.to_bytes(2) + self.payload + self.scan_data


def parse_segments(data: bytes) -> list[Segment]:
    """Return the segments of the first image in `data`, ignoring a gain map or video that follows it."""
    if not data.startswith(START_OF_IMAGE):
        raise MalformedJpegError("data does not begin with the JPEG start-of-image marker")
    segments: list[Segment] = []
    offset = _find_marker(data, len(START_OF_IMAGE))
    while not data.startswith(END_OF_IMAGE, offset):
        if len(segments) == MAX_SEGMENT_COUNT:
            raise MalformedJpegError(f"JPEG has more than {MAX_SEGMENT_COUNT} segments")
        segment, offset = _read_segment(data, offset)
        segments.append(segment)
    scan_count = sum(segment.marker == START_OF_SCAN for segment in segments)
    if not 1 <= scan_count <= MAX_SCAN_COUNT:
        raise MalformedJpegError(f"JPEG has {scan_count} scans, expected 1 to {MAX_SCAN_COUNT}")
    return segments


def find_exif(segments: list[Segment]) -> bytes | None:
    for segment in segments:
        if segment.marker == APP1 and segment.payload.startswith(b"Exif\0\0"):
            return segment.payload
    return None


def strip_metadata(segments: list[Segment]) -> bytes:
    """Build a JPEG from only those `segments` that determine the pixels and their colours."""
    kept_segments = filter(None, map(_filter_segment, segments))
    return b"".join([START_OF_IMAGE, *(segment.to_bytes() for segment in kept_segments), END_OF_IMAGE])


def _find_marker(data: bytes, offset: int) -> int:
    match = _MARKER_PATTERN.search(data, offset)
    if match is None:
        raise MalformedJpegError(f"JPEG is truncated: no end-of-image marker in {len(data)} bytes")
    return match.start()


def _read_segment(data: bytes, offset: int) -> tuple[Segment, int]:
    """Return the segment whose marker is at `offset`, and the offset of the next marker."""
    marker = data[offset + 1]
    length = int.from_bytes(data[offset + 2 : offset + 4])
    if length < 2:
        raise MalformedJpegError(f"JPEG segment at offset {offset} has invalid length {length}")
    payload_end = offset + 2 + length
    next_offset = _find_marker(data, payload_end)
    scan_data = data[payload_end:next_offset] if marker == START_OF_SCAN else b""
    return Segment(marker, data[offset + 4 : payload_end], scan_data), next_offset


def _filter_segment(segment: Segment) -> Segment | None:
    marker, payload = segment.marker, segment.payload
    if marker in IMAGE_DATA_MARKERS or (marker == APP2 and payload.startswith(b"ICC_PROFILE\0")):
        return segment
    # Decoders derive the colour space from the JFIF and Adobe headers. Only their fixed fields are kept.
    if marker == APP0 and payload.startswith(b"JFIF\0") and len(payload) >= _JFIF_FIELDS_LENGTH:
        return Segment(marker, payload[:_JFIF_FIELDS_LENGTH] + _JFIF_EMPTY_THUMBNAIL)
    if marker == APP14 and payload.startswith(b"Adobe"):
        return Segment(marker, payload[:_ADOBE_FIELDS_LENGTH])
    return None
