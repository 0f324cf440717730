"""Scenes on the dance floor, and the couple."""

import math

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors
from dev.scenes.lights import AMBER, WARM_LIGHTS, WARM_WHITE, add_beams, add_bokeh, add_glint, add_glow, scatter_bokeh
from dev.scenes.people import create_couple, create_veils, paint_crowd
from dev.scenes.scenery import add_reflection, create_grass, paint_clouds, paint_hills
from dev.scenes.shapes import create_limb, paint_backlit_shape, paint_shape, transform_shape

SILHOUETTE = parse_color("#0d0712")
STAGE_PALETTES = ["#ff4f9a #7a5cff #3fd4ff", "#ff9a3c #ff4f6d #b45cff", "#35e0d0 #4f7bff #d46bff"]
SUNSET_SKIES = ["#35306e #8c4a8a #ee7a72 #ffc06e", "#27457a #7a6a9e #f0907a #ffd27d", "#4a2458 #b8446a #f7804f #ffc45c"]
CONFETTI_COLORS = parse_colors("#ffd166 #ff6b6b #4ecdc4 #fff3dc #c084fc #ffd166")
CONFETTI_PIECE = [np.array([(-1, -0.5), (0.8, -0.6), (1, 0.5), (-0.8, 0.6)])]


def paint_couple(canvas: Canvas, position: Point, height: float, direction: int, light: Array) -> None:
    for veil in create_veils():
        paint_shape(canvas, transform_shape(veil, position, height, direction=direction), light, 0.001, opacity=0.2)
    couple = transform_shape(create_couple(), position, height, direction=direction)
    paint_backlit_shape(canvas, couple, SILHOUETTE * 2.5, light * 0.9)


def draw_sunset_couple(canvas: Canvas) -> None:
    ground_y = canvas.bottom * 0.76
    horizon_y = ground_y - 0.21
    direction = canvas.pick_item([-1, 1])
    sun = (direction * canvas.pick_number(-0.3, -0.24), horizon_y - 0.1)
    canvas.fill_gradient(canvas.pick_item(SUNSET_SKIES), bottom=horizon_y)
    paint_clouds(canvas, parse_color("#ffb08a"), parse_color("#6b3f75"), center_y=-0.3, spread=0.3)
    add_glow(canvas, sun, 0.3, AMBER * 0.55)
    add_bokeh(canvas, sun, 0.045, WARM_WHITE * 9)
    for index, color in enumerate(parse_colors("#d9786b #a34f66 #63305a")):
        paint_hills(canvas, horizon_y + index * 0.055, 0.02, color)
    paint_hills(canvas, ground_y - 0.008, 0.004, SILHOUETTE * 2.5)
    paint_couple(
        canvas,
        (direction * -0.02, ground_y),
        canvas.bottom * canvas.pick_number(1.12, 1.25),
        direction,
        WARM_WHITE * 1.2,
    )
    paint_backlit_shape(canvas, create_grass(canvas, ground_y, 0.075, 420), SILHOUETTE * 2.5, AMBER * 0.12)
    add_glow(canvas, sun, 0.26, parse_color("#ff7a3c") * 0.14)


def draw_first_dance(canvas: Canvas) -> None:
    floor_y = canvas.bottom * 0.3 + 0.2
    sky, light_color = canvas.pick_item(
        [("#170d1c #3a1a2c #63302e", "#ffc98f"), ("#0a1230 #1c2a5c #4a3a7c", "#ffc4d6")]
    )
    light = parse_color(light_color)
    canvas.fill_gradient(sky, bottom=floor_y)
    for x in np.arange(canvas.left, canvas.right, 0.05):
        for y in np.arange(canvas.top, canvas.pick_number(-0.1, floor_y), 0.04):
            center = (float(x) + canvas.pick_number(-0.006, 0.006), float(y) + canvas.pick_number(-0.015, 0.015))
            color = canvas.pick_item(WARM_LIGHTS) * (0.08 + canvas.pick_number(0, 1) ** 3)
            add_bokeh(canvas, center, canvas.pick_number(0.007, 0.013), color, softness=0.4)
    scatter_bokeh(canvas, WARM_LIGHTS, count=9, radius=0.06, brightness=0.12)
    add_glow(canvas, (0, floor_y - 0.36), 0.27, light * 0.75)
    add_beams(canvas, [((side * 0.42, canvas.top), side * -0.5, light * 0.8) for side in (-1, 1)], spread=0.17)
    fog = compute_falloff(canvas.y - floor_y, 0.09) * np.maximum(1 + 0.3 * canvas.create_noise(6, 16), 0)
    canvas.add_light(light * fog * compute_falloff(canvas.x, 0.6) * 0.4)
    direction = canvas.pick_item([-1, 1])
    paint_couple(canvas, (direction * -0.06, floor_y), canvas.pick_number(0.62, 0.7), direction, light * 1.5)
    add_reflection(canvas, floor_y, reflectance=0.42)


def scatter_confetti(canvas: Canvas, count: int, size: float, blur: float) -> None:
    for _ in range(count):
        piece = [CONFETTI_PIECE[0] * (1, canvas.pick_number(0.3, 1))]
        shape = transform_shape(
            piece, canvas.pick_point(), size * canvas.pick_number(0.6, 1.3), canvas.pick_number(0, 6)
        )
        paint_shape(canvas, shape, canvas.pick_item(CONFETTI_COLORS) * canvas.pick_number(0.3, 1.6), blur)


def draw_confetti_crowd(canvas: Canvas) -> None:
    colors = parse_colors(canvas.pick_item(STAGE_PALETTES))
    canvas.fill_gradient("#0c0820 #1f1140 #2e1240")
    add_glow(canvas, (0, canvas.bottom - 0.36), 0.42, colors[0] * 0.6 + 0.05)
    lamps = [(canvas.right * index * 0.38, canvas.top * 0.7 + abs(index) * 0.03) for index in range(-2, 3)]
    beams = [(lamp, canvas.pick_number(-0.45, 0.45), colors[index % 3] * 2.2) for index, lamp in enumerate(lamps)]
    add_beams(canvas, beams, spread=0.15)
    for lamp, _, color in beams:
        add_glow(canvas, lamp, 0.017, color * 5 + 3)
    scatter_confetti(canvas, count=260, size=0.006, blur=0)
    paint_crowd(canvas, canvas.bottom - 0.28, 0.022, (colors[0] * 0.09 + 0.006, colors[0]), 0.45, blur=0.002)
    paint_crowd(canvas, canvas.bottom - 0.17, 0.044, (SILHOUETTE, colors[2] * 0.9), raised_arm_share=0.5)
    scatter_confetti(canvas, count=60, size=0.012, blur=0.001)
    scatter_confetti(canvas, count=9, size=0.028, blur=0.008)


def paint_mirror_ball(canvas: Canvas, center: Point, radius: float, colors: list[Array]) -> None:
    row_count = 26
    region = canvas.get_local_region(center, radius, extent=1.02)
    distance = np.sqrt(region.x**2 + region.y**2)
    depth = np.sqrt(np.maximum(1 - distance**2, 0))
    # The ball is tilted, so that its rows of tiles curve as seen from below.
    height, forward = region.y * 0.94 + depth * 0.34, depth * 0.94 - region.y * 0.34
    rows = (np.arcsin(np.clip(height, -0.999, 0.999)) / math.pi + 0.5) * row_count
    tiles_per_row = np.ceil(2 * row_count * np.sin((np.floor(rows) + 0.5) / row_count * math.pi))
    columns = (np.arctan2(region.x, forward) / math.tau + 0.5) * tiles_per_row
    tile_values = canvas.random.random((row_count, 2 * row_count + 1), dtype=np.float32)
    tile_value = tile_values[rows.astype(int), columns.astype(int)]
    joints = compute_coverage(np.maximum(abs(rows % 1 - 0.5), abs(columns % 1 - 0.5)) - 0.45, 0.1)
    reflection = 0.02 + 1.8 * tile_value**14 + (colors[1] + 0.2) * tile_value * 0.12
    for color, (x, y) in zip(colors, [(-0.6, -0.2), (0.1, 0.8), (0.65, -0.3)], strict=True):
        spot = compute_falloff(region.x - x, 0.5) * compute_falloff(region.y - y, 0.55)
        reflection = reflection + (color + 0.12) * spot * (0.15 + 2 * tile_value**3)
    region.blend_color(reflection * joints * (0.45 + 0.55 * depth), compute_coverage(distance - 1, 0.012))


def draw_mirror_ball(canvas: Canvas) -> None:
    colors = parse_colors(canvas.pick_item(STAGE_PALETTES))
    center, radius = (canvas.pick_number(-0.08, 0.08), canvas.top * 0.22), canvas.pick_number(0.23, 0.27)
    canvas.fill_gradient("#0b0722 #1d1042 #2b1038")
    add_glow(canvas, (canvas.left, 0), 0.45, colors[0] ** 2 * 0.22)
    add_glow(canvas, (canvas.right, 0.1), 0.45, colors[2] ** 2 * 0.14)
    directions = np.arctan2(canvas.y - center[1], canvas.x - center[0])
    rays = np.interp(directions, np.linspace(-math.pi, math.pi, 170), np.pad(canvas.random.random(168) ** 6, 1))
    canvas.add_light(
        (colors[1] + 0.25) * (rays * compute_falloff(np.hypot(canvas.x - center[0], canvas.y - center[1]), 0.55) * 0.5)
    )
    scatter_bokeh(canvas, [*colors, WARM_WHITE], count=130, radius=0.014, brightness=0.9)
    paint_shape(canvas, create_limb([(center[0], canvas.top), center], [0.003, 0.003]), parse_color("#6b6485"))
    paint_mirror_ball(canvas, center, radius, colors)
    for _ in range(5):
        x, y = (coordinate + radius * canvas.pick_number(-0.65, 0.65) for coordinate in center)
        add_glint(canvas, (x, y), canvas.pick_number(0.07, 0.17), (canvas.pick_item(colors) + 0.6) * 4)
    paint_crowd(canvas, canvas.bottom - 0.06, 0.04, (SILHOUETTE, colors[0] * 0.7), raised_arm_share=0.5, blur=0.003)
