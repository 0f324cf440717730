"""A floating-point image in linear light, and the regions of it that scenes paint on.

Coordinates are in short edges from the image's centre, with y pointing down. Colours and pixels have the channel as
their first axis, so a colour multiplies with a two-dimensional array directly.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

Array = NDArray[np.floating[Any]]
Point = tuple[float, float]
Item = TypeVar("Item")


def parse_color(hex_color: str) -> Array:
    """Convert `#rrggbb` to linear light, with a gamma of 2."""
    return (np.array(ImageColor.getrgb(hex_color), dtype=np.float32).reshape(3, 1, 1) / 255) ** 2


def parse_colors(hex_colors: str) -> list[Array]:
    return [parse_color(hex_color) for hex_color in hex_colors.split()]


def compute_coverage(distance: Array, softness: float) -> Array:
    """Return 1 where `distance` is negative and 0 where it is positive, with a smooth edge of width `softness`."""
    ramp = np.clip(0.5 - distance / softness, 0, 1)
    coverage: Array = ramp * ramp * (3 - 2 * ramp)
    return coverage


def compute_falloff(distance: Array, radius: float) -> Array:
    """Return a Gaussian of `distance` that is 1 at 0."""
    # The cap keeps the result out of the subnormal range, where arithmetic is slow.
    falloff: Array = np.exp(-np.minimum((distance / radius) ** 2, 30))
    return falloff


def resize_array(values: Array, width: int, height: int) -> Array:
    return np.asarray(Image.fromarray(values.astype(np.float32)).resize((width, height), Image.Resampling.BICUBIC))


@dataclass
class Region:
    """A view of a rectangle of the canvas, with each pixel's coordinates."""

    pixels: Array
    x: Array
    y: Array

    def blend_color(self, color: Array, opacity: Array) -> None:
        self.pixels += (color - self.pixels) * opacity

    def add_light(self, light: Array) -> None:
        self.pixels += light


class Canvas(Region):
    def __init__(self, width: int, height: int, seed: int) -> None:
        self.width, self.height = width, height
        self.pixels_per_unit = min(width, height)
        self.right = width / self.pixels_per_unit / 2
        self.bottom = height / self.pixels_per_unit / 2
        self.left, self.top = -self.right, -self.bottom
        self.random = np.random.default_rng(seed)
        super().__init__(
            pixels=np.zeros((3, height, width), dtype=np.float32),
            x=np.linspace(self.left, self.right, width, dtype=np.float32)[np.newaxis, :],
            y=np.linspace(self.top, self.bottom, height, dtype=np.float32)[:, np.newaxis],
        )

    def pick_number(self, low: float, high: float) -> float:
        return float(self.random.uniform(low, high))

    def pick_item(self, items: Sequence[Item]) -> Item:
        return items[int(self.random.integers(len(items)))]

    def pick_point(self, top: float | None = None, bottom: float | None = None) -> Point:
        y = self.pick_number(self.top if top is None else top, self.bottom if bottom is None else bottom)
        return self.pick_number(self.left, self.right), y

    def get_row(self, y: float) -> int:
        return min(max(round((y - self.top) * self.pixels_per_unit), 0), self.height)

    def get_column(self, x: float) -> int:
        return min(max(round((x - self.left) * self.pixels_per_unit), 0), self.width)

    def get_region(self, left: float, top: float, right: float, bottom: float) -> Region:
        rows = slice(self.get_row(top), self.get_row(bottom))
        columns = slice(self.get_column(left), self.get_column(right))
        return Region(self.pixels[:, rows, columns], self.x[:, columns], self.y[rows, :])

    def get_local_region(self, center: Point, radius: float, extent: float = 1.3, angle: float = 0) -> Region:
        """Return `extent` radii around `center`, with coordinates in radii from it, rotated clockwise by `angle`."""
        (center_x, center_y), reach = center, radius * extent
        region = self.get_region(center_x - reach, center_y - reach, center_x + reach, center_y + reach)
        x, y = (region.x - center_x) / radius, (region.y - center_y) / radius
        if angle:
            x, y = x * math.cos(angle) + y * math.sin(angle), y * math.cos(angle) - x * math.sin(angle)
        return Region(region.pixels, x, y)

    def fill_gradient(self, hex_colors: str, bottom: float | None = None) -> None:
        """Fill the canvas with evenly spaced colours from its top to `bottom`."""
        colors = np.sqrt(np.stack(parse_colors(hex_colors)))
        stops = np.linspace(self.top, self.bottom if bottom is None else bottom, len(colors))
        for channel in range(3):
            self.pixels[channel] = np.interp(self.y, stops, colors[:, channel, 0, 0]) ** 2

    def create_noise(self, column_count: int, row_count: int, octave_count: int = 4) -> Array:
        """Return fractal noise around 0 for every pixel. The counts give the coarsest octave's grid."""
        noise: Array = self.random.normal(size=(row_count, column_count))
        for octave in range(1, octave_count):
            height, width = row_count << octave, column_count << octave
            noise = resize_array(noise, width, height) + self.random.normal(size=(height, width)) * 0.55**octave
        return resize_array(noise, self.width, self.height)
