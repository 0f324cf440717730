"""Close-ups of the bouquet and the rings."""

import math

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors
from dev.scenes.lights import WARM_WHITE, add_bokeh, add_glint, add_glow, scatter_bokeh
from dev.scenes.scenery import add_reflection

GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
BOUQUET_PALETTES = ["#ffb3bd #fff0e0 #ff8a8f #ffcfb0 #d94f70", "#ffc48a #fff3dc #ff8f6b #ffd9a3 #f2697a"]
LEAF_COLORS = parse_colors("#4f7d62 #74a088 #35604a")


def paint_blossom(canvas: Canvas, center: Point, radius: float, color: Array, softness: float = 0.04) -> None:
    """Paint a ranunculus from its outer petals inwards. Each petal shades the ones below it."""
    petal_count, turn = 44, canvas.pick_number(0, 6)
    for index in range(petal_count, 0, -1):
        openness = (index / petal_count) ** 0.95
        direction = turn + index * GOLDEN_ANGLE
        reach = radius * 0.62 * openness
        petal_center = (center[0] + reach * math.cos(direction), center[1] + reach * math.sin(direction) * 0.92)
        petal = canvas.get_local_region(petal_center, radius * (0.09 + 0.44 * openness), extent=1.35, angle=direction)
        distance = np.sqrt((petal.x / 0.76) ** 2 + petal.y**2) + 0.025 * np.sin(petal.y * 7 + index)
        # Light that bounces between petals is tinted twice, so shadows are more saturated than lit edges.
        edge = np.clip(0.5 + petal.x * 0.66, 0, 1)
        shadow_color = color**2 * 0.5
        lit_color = (color + 0.1 * openness) * (1 - 0.16 * math.sin(direction + 0.7))
        petal.pixels *= 1 - (1 - shadow_color) * (0.5 * compute_coverage(distance - 1.04, 0.5))
        petal.blend_color(
            shadow_color + (lit_color - shadow_color) * edge**1.5, compute_coverage(distance - 1, softness)
        )


def paint_leaf(canvas: Canvas, center: Point, length: float, angle: float, softness: float) -> None:
    leaf = canvas.get_local_region(center, length, extent=1.1, angle=angle)
    veins = compute_falloff(leaf.y, 0.018) * 0.5 + 0.05 * np.sin((leaf.x - abs(leaf.y)) * 24)
    shading = 0.6 + 0.3 * leaf.x + 0.18 * np.tanh(leaf.y * 25) + veins
    leaf.blend_color(
        canvas.pick_item(LEAF_COLORS) * shading, compute_coverage(abs(leaf.y) - 0.42 * (1 - leaf.x**2), softness)
    )


def draw_bouquet(canvas: Canvas) -> None:
    colors = parse_colors(canvas.pick_item(BOUQUET_PALETTES))
    canvas.fill_gradient("#2e4a44 #1a302e #101f20")
    scatter_bokeh(canvas, [WARM_WHITE, colors[0]], count=36, radius=0.06, brightness=0.25)
    for count, reach, softness in ((26, 0.42, 0.14), (30, 0.32, 0.025)):
        for index in range(count):
            direction, distance = index * GOLDEN_ANGLE, reach * canvas.pick_number(0.75, 1.12)
            center = (distance * math.cos(direction), distance * math.sin(direction))
            paint_leaf(
                canvas, center, canvas.pick_number(0.07, 0.11), direction + canvas.pick_number(-0.5, 0.5), softness
            )
    for _ in range(22):
        direction = canvas.pick_number(0, math.tau)
        for x, y in canvas.random.normal((0.38 * math.cos(direction), 0.38 * math.sin(direction)), 0.02, (9, 2)):
            add_bokeh(canvas, (x, y), canvas.pick_number(0.003, 0.007), parse_color("#d9d4c4"), softness=0.5)
    turn = canvas.pick_number(0, 6)
    for index in range(10, -1, -1):
        direction, distance = turn + index * GOLDEN_ANGLE, 0.098 * math.sqrt(index + 0.3)
        center = (distance * math.cos(direction), distance * math.sin(direction))
        radius = canvas.pick_number(0.125, 0.145) - index * 0.003
        paint_blossom(canvas, center, radius, colors[index % len(colors)], softness=0.04 + index * 0.006)
    add_glow(canvas, (canvas.left, canvas.top), 0.5, WARM_WHITE * 0.3)


def paint_ring(canvas: Canvas, center: Point, radius: float, flatness: float, angle: float, gold: Array) -> None:
    """Paint a polished torus. `flatness` is the ratio of its outline's axes."""
    region = canvas.get_local_region(center, radius, extent=1.25, angle=angle)
    direction = np.arctan2(region.y / flatness, region.x)
    cosine, sine = np.cos(direction), np.sin(direction)
    # The offset from the band's centre line, along that line's normal, in band radii.
    normal_length = np.sqrt((flatness * cosine) ** 2 + sine**2)
    offset = (np.sqrt(region.x**2 + (region.y / flatness) ** 2) - 1) * flatness / normal_length / 0.115
    normal_x, normal_y = offset * flatness * cosine / normal_length, offset * sine / normal_length
    window = compute_falloff(normal_y + 0.5 + 0.3 * normal_x, 0.2) + 0.6 * compute_falloff(normal_x - 0.65, 0.13)
    surroundings = 0.1 + 0.55 * compute_falloff(normal_y - 0.65, 0.3) + 0.4 * compute_falloff(normal_y + 0.3, 0.5)
    shading = (surroundings + 1.6 * window) * (1 - 0.6 * np.minimum(offset**4, 1))
    region.blend_color(gold * shading + 0.5 * window**3, compute_coverage(abs(offset) - 1, 0.1))


def draw_rings(canvas: Canvas) -> None:
    table_y = 0.2
    colors = parse_colors(canvas.pick_item(BOUQUET_PALETTES))
    canvas.fill_gradient(canvas.pick_item(["#24101c #5c2438 #a8545c", "#0a1c24 #17444c #3d7a74"]), bottom=table_y)
    scatter_bokeh(canvas, [WARM_WHITE, colors[0]], count=55, radius=0.055, brightness=0.42, bottom=0.1)
    side = canvas.pick_item([-1, 1])
    paint_leaf(canvas, (side * 0.2, -0.1), 0.14, side * 0.9, softness=0.25)
    paint_leaf(canvas, (side * -0.36, 0.09), 0.12, side * -0.7, softness=0.25)
    paint_blossom(canvas, (side * -0.52, table_y - 0.12), 0.14, colors[2] * 0.8, softness=0.5)
    paint_blossom(canvas, (side * 0.43, table_y - 0.19), 0.22, colors[0] * 0.85, softness=0.35)
    paint_ring(canvas, (side * -0.13, table_y - 0.215), 0.2, 0.8, math.pi / 2 + side * 0.25, parse_color("#ffc46b"))
    paint_ring(canvas, (side * 0.08, table_y - 0.175), 0.17, 0.66, math.pi / 2 - side * 0.45, parse_color("#ffbd8a"))
    add_reflection(canvas, table_y, reflectance=0.35)
    add_glint(canvas, (side * -0.12, table_y - 0.415), 0.15, WARM_WHITE * 5)
