"""Generates JPEG files with the properties that cameras and phones produce."""

from io import BytesIO

from PIL import ExifTags, Image

RED, GREEN, BLUE, YELLOW = (220, 30, 30), (30, 200, 30), (30, 30, 220), (230, 220, 30)
QUADRANT_COLORS = [RED, GREEN, BLUE, YELLOW]


def create_quadrant_image(width=96, height=64):
    """Red, green, blue and yellow quadrants in reading order, which show any rotation or mirroring."""
    image = Image.new("RGB", (2, 2))
    image.putdata(QUADRANT_COLORS)
    return image.resize((width, height), Image.Resampling.NEAREST)


def encode_jpeg(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or create_quadrant_image()).save(output, image_format, **options)
    return output.getvalue()


def decode_jpeg(data):
    image = Image.open(BytesIO(data))
    image.load()
    return image


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "private camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return exif


def encode_segment(marker, payload):
    return bytes([0xFF, marker]) + (len(payload) + 2).to_bytes(2) + payload


def insert_segment(data, marker, payload):
    return data[:2] + encode_segment(marker, payload) + data[2:]


def set_declared_size(data, width, height):
    size_offset = data.index(b"\xff\xc0") + 5
    return data[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + data[size_offset + 4 :]
