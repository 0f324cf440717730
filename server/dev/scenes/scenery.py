"""Skies, hills, trees and water."""

import numpy as np

from dev.scenes.canvas import Array, Canvas, compute_coverage, compute_falloff, parse_color
from dev.scenes.lights import add_particles
from dev.scenes.shapes import Shape, create_ellipse, create_stroke, paint_shape, transform_shape


def add_stars(canvas: Canvas, bottom: float) -> None:
    x = canvas.random.uniform(canvas.left, canvas.right, 260)
    y = canvas.random.uniform(canvas.top, bottom, 260)
    add_particles(canvas, x, y, 5 * canvas.random.random(260) ** 4 * (bottom - y), parse_color("#dbe4ff"))


def paint_clouds(canvas: Canvas, lit_color: Array, shaded_color: Array, center_y: float, spread: float) -> None:
    """Paint a band of clouds that is lit from below."""
    density = canvas.create_noise(4, 13, octave_count=6)
    offset = canvas.height // 70
    density_below = np.concatenate([density[offset:], density[: -offset - 1 : -1]])
    lighting = compute_coverage(density_below - density, 2.4)
    opacity = compute_coverage(0.45 - density, 2.2) * compute_falloff(canvas.y - center_y, spread) * 0.85
    canvas.blend_color(shaded_color + (lit_color - shaded_color) * lighting, opacity)


def paint_hills(canvas: Canvas, base_y: float, height: float, color: Array, roughness: float = 0.45) -> None:
    ridge = np.full_like(canvas.x, base_y)
    for octave in range(7):
        phase = canvas.pick_number(0, 7)
        ridge -= height * roughness**octave * np.sin(canvas.x * 3.7 * 2.1**octave + phase)
    region = canvas.get_region(canvas.left, float(ridge.min()) - 0.01, canvas.right, canvas.bottom)
    region.blend_color(color, compute_coverage(ridge - region.y, 0.004))


def paint_foliage(canvas: Canvas, color: Array, blur: float) -> None:
    """Paint leafy branches that hang in from the top edge."""
    leaves: Shape = []
    leaf = create_ellipse((0, 0), 1, 0.42)
    for _ in range(26):
        x = canvas.pick_number(canvas.left, canvas.right)
        length, lean = canvas.pick_number(0.05, 0.12 + abs(x) * 0.6), canvas.pick_number(-0.5, 0.5)
        for depth in np.arange(0, length, 0.009):
            center = (x + lean * depth + canvas.pick_number(-0.035, 0.035), canvas.top + float(depth))
            leaves += transform_shape(leaf, center, canvas.pick_number(0.014, 0.028), canvas.pick_number(0.4, 2.7))
    paint_shape(canvas, leaves, color, blur)


def create_grass(canvas: Canvas, base_y: float, height: float, blade_count: int) -> Shape:
    blades: Shape = []
    progress = np.linspace(0, 1, 7)
    for _ in range(blade_count):
        x, y = canvas.pick_point(base_y, base_y + 0.02)
        length = height * canvas.pick_number(0.45, 1) ** 2
        bend = length * canvas.pick_number(-0.3, 0.5)
        blades += create_stroke(x + bend * progress**2, y - length * progress, height * 0.014 * (1 - progress))
    return blades


def add_reflection(canvas: Canvas, surface_y: float, reflectance: float) -> None:
    """Replace everything below `surface_y` with a smeared mirror image of what is above it."""
    surface_row = canvas.get_row(surface_y)
    rows = surface_row - 2 - np.arange(canvas.height - surface_row) * 3 // 2
    samples = [canvas.pixels[:, np.maximum(rows - offset, 0)] for offset in (0, 3, 7)]
    canvas.pixels[:, surface_row:] = sum(samples) * (reflectance / len(samples))


def add_water(canvas: Canvas, surface_y: float) -> None:
    """Replace everything below `surface_y` with a rippled reflection."""
    add_reflection(canvas, surface_y, reflectance=0.6)
    surface_row = canvas.get_row(surface_y)
    depths = np.arange(canvas.height - surface_row)[:, np.newaxis]
    waves = canvas.create_noise(7, 110, octave_count=3)[surface_row:] * (4 + depths * 0.07)
    rows = np.clip(surface_row + depths + waves * 1.4, surface_row, canvas.height - 1).astype(int)
    columns = np.clip(np.arange(canvas.width) + waves * 0.6, 0, canvas.width - 1).astype(int)
    canvas.pixels[:, surface_row:] = canvas.pixels[:, rows, columns]
