"""Outlines as polygons, and painting them with smooth edges."""

import math
from collections.abc import Sequence

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.scenes.canvas import Array, Canvas, Point, Region

Shape = list[Array]
"""Overlapping polygons, each an array of (x, y) rows."""

SUPERSAMPLING = 2


def create_ellipse(center: Point, radius_x: float, radius_y: float) -> Shape:
    angles = np.linspace(0, math.tau, 32)
    return [np.column_stack([center[0] + radius_x * np.cos(angles), center[1] + radius_y * np.sin(angles)])]


def create_outline(points: Sequence[Point]) -> Shape:
    """Round the corners of a closed polygon. A point that is listed twice stays nearly sharp."""
    polygon = np.array(points)
    for _ in range(3):
        following = np.roll(polygon, -1, axis=0)
        polygon = np.stack([0.75 * polygon + 0.25 * following, 0.25 * polygon + 0.75 * following], 1).reshape(-1, 2)
    return [polygon]


def create_limb(joints: Sequence[Point], radii: Sequence[float]) -> Shape:
    """Join circles at `joints` with tapering segments."""
    shape = create_ellipse(joints[0], radii[0], radii[0])
    for index in range(1, len(joints)):
        start, end = np.array(joints[index - 1]), np.array(joints[index])
        normal = np.array([start[1] - end[1], end[0] - start[0]]) / math.dist(start, end)
        start_offset, end_offset = normal * radii[index - 1], normal * radii[index]
        shape.append(np.array([start + start_offset, end + end_offset, end - end_offset, start - start_offset]))
        shape += create_ellipse(joints[index], radii[index], radii[index])
    return shape


def create_stroke(x: Array, y: Array, radius: float | Array) -> Shape:
    """Return a band along the curve (`x`, `y`)."""
    slope_x, slope_y = np.gradient(x), np.gradient(y)
    offsets = np.column_stack([-slope_y, slope_x]) * (radius / np.hypot(slope_x, slope_y))[:, np.newaxis]
    points = np.column_stack([x, y])
    return [np.concatenate([points + offsets, (points - offsets)[::-1]])]


def transform_shape(shape: Shape, offset: Point, scale: float = 1, angle: float = 0, direction: int = 1) -> Shape:
    """Mirror when `direction` is -1, then scale, rotate clockwise by `angle` and move by `offset`."""
    cosine, sine = math.cos(angle) * scale, math.sin(angle) * scale
    matrix = np.array([[cosine * direction, sine * direction], [-sine, cosine]])
    return [polygon @ matrix + offset for polygon in shape]


def rasterize_shape(canvas: Canvas, shape: Shape, blur: float = 0) -> tuple[Region, Array]:
    """Return the region around `shape` and the share of each of its pixels that the shape covers."""
    points = np.concatenate(shape)
    margin = 3 * blur + 0.003
    region = canvas.get_region(*(points.min(axis=0) - margin), *(points.max(axis=0) + margin))
    _, height, width = region.pixels.shape
    if not width or not height:
        return region, np.zeros((height, width))
    origin = (region.x[0, 0], region.y[0, 0])
    mask = Image.new("L", (width * SUPERSAMPLING, height * SUPERSAMPLING))
    draw = ImageDraw.Draw(mask)
    for polygon in shape:
        draw.polygon(((polygon - origin) * canvas.pixels_per_unit * SUPERSAMPLING).ravel().tolist(), fill=255)
    mask = mask.reduce(SUPERSAMPLING).filter(ImageFilter.GaussianBlur(max(blur * canvas.pixels_per_unit, 0.5)))
    return region, np.asarray(mask, dtype=np.float32) / 255


def paint_shape(canvas: Canvas, shape: Shape, color: Array, blur: float = 0, opacity: float = 1) -> None:
    region, coverage = rasterize_shape(canvas, shape, blur)
    region.blend_color(color, coverage * opacity)


def paint_backlit_shape(canvas: Canvas, shape: Shape, color: Array, rim_color: Array, blur: float = 0) -> None:
    """Paint a silhouette whose upper edges catch `rim_color`."""
    region, coverage = rasterize_shape(canvas, shape, blur)
    if not coverage.size:
        return
    rim_width = (0.003 + blur) * canvas.pixels_per_unit
    lowered = Image.fromarray((coverage * 255).astype(np.uint8)).rotate(0, translate=(0, round(rim_width)))
    interior = np.asarray(lowered.filter(ImageFilter.GaussianBlur(rim_width)), dtype=np.float32) / 255
    region.blend_color(color + rim_color * (1 - interior) ** 2, coverage)
