"""Light sources and what a lens makes of them."""

import math
from collections.abc import Sequence

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors

WARM_WHITE = parse_color("#ffd9a0")
AMBER = parse_color("#ffa347")
WARM_LIGHTS = parse_colors("#ffb459 #ffc97d #ff9a47 #ffdca8 #ff8657")


def add_glow(canvas: Canvas, center: Point, radius: float, color: Array) -> None:
    region = canvas.get_local_region(center, radius, extent=2.8)
    region.add_light(color * compute_falloff(region.y, 1) * compute_falloff(region.x, 1))


def add_bokeh(canvas: Canvas, center: Point, radius: float, color: Array, softness: float = 0.14) -> None:
    """Add the disc that a point of light becomes out of focus."""
    region = canvas.get_local_region(center, radius, extent=1 + softness)
    distance = np.sqrt(region.x**2 + region.y**2)
    region.add_light(color * (compute_coverage(distance - 1, softness) * (0.78 + 0.3 * distance**4)))


def scatter_bokeh(
    canvas: Canvas,
    colors: Sequence[Array],
    count: int,
    radius: float,
    brightness: float,
    bottom: float | None = None,
) -> None:
    for _ in range(count):
        color = canvas.pick_item(colors) * brightness * (0.08 + canvas.pick_number(0, 1) ** 3)
        center = canvas.pick_point(bottom=bottom)
        add_bokeh(canvas, center, radius * canvas.pick_number(0.55, 1.2), color, canvas.pick_number(0.1, 0.3))


def add_glint(canvas: Canvas, center: Point, radius: float, color: Array) -> None:
    """Add a four-pointed diffraction star."""
    region = canvas.get_local_region(center, radius, extent=1, angle=0.3)
    distance = np.sqrt(region.x**2 + region.y**2)
    spikes = compute_falloff(region.x, 0.02) + compute_falloff(region.y, 0.02)
    region.add_light(color * (spikes * np.maximum(1 - distance, 0) ** 3 + compute_falloff(distance, 0.09)))


def add_beams(canvas: Canvas, beams: Sequence[tuple[Point, float, Array]], spread: float) -> None:
    """Add spotlights in haze. A beam is its origin, its angle from straight down, and its colour."""
    haze = np.maximum(1 + 0.22 * canvas.create_noise(5, 5), 0.2)
    for (origin_x, origin_y), angle, color in beams:
        x, y = canvas.x - origin_x, canvas.y - origin_y
        along = np.maximum(x * math.sin(angle) + y * math.cos(angle), 0)
        across = x * math.cos(angle) - y * math.sin(angle)
        cone = compute_falloff((across / (along * spread + 0.006)) ** 2, 1)
        canvas.add_light(color * (cone * haze * np.minimum(along * 40, 1) / (1 + 7 * along)))


def add_particles(canvas: Canvas, x: Array, y: Array, brightness: Array, color: Array) -> None:
    """Add one point of light for each element of the three arrays, which broadcast together."""
    x, y, brightness = (values.ravel() for values in np.broadcast_arrays(x, y, brightness))
    region = canvas.get_region(x.min() - 0.01, y.min() - 0.01, x.max() + 0.01, y.max() + 0.01)
    _, height, width = region.pixels.shape
    if not width or not height:
        return
    columns = np.rint((x - region.x[0, 0]) * canvas.pixels_per_unit).astype(int)
    rows = np.rint((y - region.y[0, 0]) * canvas.pixels_per_unit).astype(int)
    is_inside = (columns >= 0) & (columns < width) & (rows >= 0) & (rows < height)
    totals = np.bincount((rows * width + columns)[is_inside], brightness[is_inside], minlength=width * height)
    light = np.pad(totals.reshape(height, width).astype(np.float32), 1)
    light = light[:-2] + 2 * light[1:-1] + light[2:]
    light = light[:, :-2] + 2 * light[:, 1:-1] + light[:, 2:]
    region.add_light(color * (light / 16))


def add_sparks(canvas: Canvas, origins: Array, length: float, brightness: float) -> None:
    """Add one sparkler spark from each (x, y) row of `origins`. Each spark ends in a small burst."""
    random, count = canvas.random, len(origins)
    angles = random.uniform(0, math.tau, (count, 1))
    lengths = length * random.uniform(0.3, 1, (count, 1)) ** 1.6
    intensities = brightness * random.uniform(0.25, 1, (count, 1)) ** 2
    progress = np.linspace(0, 1, round(length * canvas.pixels_per_unit * 1.5))
    x = origins[:, :1] + np.cos(angles) * lengths * progress
    y = origins[:, 1:] + np.sin(angles) * lengths * progress + 0.06 * lengths * progress**2
    add_particles(canvas, x, y, intensities * lengths / length * (0.3 + progress), AMBER)

    burst_angles = angles[:, :, np.newaxis] + random.normal(0, 1.1, (count, 6, 1))
    burst_distances = length * random.uniform(0.03, 0.17, (count, 6, 1)) * progress[::5]
    burst_x = x[:, -1:, np.newaxis] + np.cos(burst_angles) * burst_distances
    burst_y = y[:, -1:, np.newaxis] + np.sin(burst_angles) * burst_distances
    add_particles(canvas, burst_x, burst_y, intensities[:, :, np.newaxis] * (1 - progress[::5]), AMBER * 0.9 + 0.04)
