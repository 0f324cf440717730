"""Scenes under the night sky."""

import math

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors
from dev.scenes.lights import AMBER, WARM_LIGHTS, WARM_WHITE, add_glow, add_particles, add_sparks, scatter_bokeh
from dev.scenes.people import paint_crowd
from dev.scenes.scenery import add_stars, add_water, paint_hills
from dev.scenes.shapes import create_limb, create_outline, paint_shape, rasterize_shape, transform_shape

NIGHT_BLACK = parse_color("#07060f")
FIREWORK_PALETTES = ["#ffb45c #ff5c8a #5cd6ff", "#ff6b6b #ffd166 #b784ff", "#ffc573 #4ee6c4 #ff6fb5"]
SKY_LANTERN = create_outline(
    [(-0.5, 1), (-0.5, 1), (-0.8, -0.1), (-0.9, -0.9), (0, -1.2), (0.9, -0.9), (0.8, -0.1), (0.5, 1), (0.5, 1)]
)


def add_firework(canvas: Canvas, center: Point, radius: float, color: Array) -> None:
    random, trail_count = canvas.random, 190
    angles = random.uniform(0, math.tau, (trail_count, 1))
    # Stars fly out on a sphere, so most of them appear near its outline.
    reaches = radius * np.sqrt(1 - random.random((trail_count, 1)) ** 2) * random.uniform(0.85, 1, (trail_count, 1))
    progress = np.linspace(0.1, 1, round(radius * canvas.pixels_per_unit * 1.3))
    distances = reaches * (1 - (1 - progress) ** 1.7)
    x = center[0] + np.cos(angles) * distances
    y = center[1] + np.sin(angles) * distances + radius * 0.17 * progress**3
    flicker = random.random(x.shape) ** 2 * random.uniform(0.3, 1, (trail_count, 1))
    add_glow(canvas, center, radius * 0.9, color * 0.09)
    add_glow(canvas, center, radius * 0.1, WARM_WHITE * 0.9)
    add_particles(canvas, x, y, flicker * (0.5 + 7 * progress**2), color + 0.02)


def add_shore(canvas: Canvas, shore_y: float) -> None:
    paint_hills(canvas, shore_y - 0.07, 0.025, parse_color("#1d1838"))
    paint_hills(canvas, shore_y - 0.025, 0.008, NIGHT_BLACK, roughness=0.72)
    for _ in range(60):
        color = canvas.pick_item(WARM_LIGHTS) * canvas.pick_number(0.5, 5)
        add_glow(canvas, canvas.pick_point(shore_y - 0.02, shore_y - 0.004), 0.0022, color)
    add_water(canvas, shore_y)


def draw_fireworks(canvas: Canvas) -> None:
    shore_y = canvas.bottom * 0.5
    canvas.fill_gradient("#080a26 #16164a #3b2260 #8a4062", bottom=shore_y)
    add_stars(canvas, shore_y)
    colors = parse_colors(canvas.pick_item(FIREWORK_PALETTES))
    side = canvas.pick_item([-1, 1])
    bursts = [(-0.2, 0.5, 0.3), (0.52, 0.28, 0.2), (-0.6, -0.02, 0.13), (0.12, -0.1, 0.1), (0.7, 0.75, 0.12)]
    for index, (x, altitude, radius) in enumerate(bursts):
        center = (side * x * canvas.right + canvas.pick_number(-0.04, 0.04), altitude * canvas.top)
        add_firework(canvas, center, radius * canvas.pick_number(0.9, 1.1), colors[index % len(colors)])
    add_shore(canvas, shore_y)
    paint_crowd(canvas, canvas.bottom - 0.085, 0.027, (NIGHT_BLACK, colors[0] * 0.4), raised_arm_share=0.15)


def paint_sky_lantern(canvas: Canvas, center: Point, radius: float, blur: float) -> None:
    angle = canvas.pick_number(-0.2, 0.2)
    region, coverage = rasterize_shape(canvas, transform_shape(SKY_LANTERN, center, radius, angle), blur)
    x, y = (region.x - center[0]) / radius, (region.y - center[1]) / radius
    x, y = x + y * angle, y - x * angle
    heat = compute_falloff(x, 0.8) * compute_falloff(y - 0.8, 1.05)
    seams = 1 - 0.22 * compute_falloff(abs(x) - 0.36 + 0.1 * y, 0.04)
    paper = parse_color("#c9481c") * 0.6 + parse_color("#ffae45") * heat * 1.9 * seams
    opening = compute_coverage(np.sqrt((x / 0.46) ** 2 + ((y - 0.87) / 0.12) ** 2) - 1, 0.5)
    add_glow(canvas, center, radius * 1.7, AMBER * 0.09)
    region.blend_color((paper + WARM_WHITE * opening * 2) * canvas.pick_number(0.6, 1.1), coverage)


def draw_sky_lanterns(canvas: Canvas) -> None:
    shore_y = canvas.bottom * 0.62
    canvas.fill_gradient(
        canvas.pick_item(["#071230 #12305c #3c4a7c #c9765e", "#120c33 #2c1f5e #6b3572 #d9745c"]), shore_y
    )
    add_stars(canvas, shore_y)
    for radius in sorted(0.004 + 0.034 * canvas.random.random(150) ** 6):
        paint_sky_lantern(canvas, canvas.pick_point(bottom=shore_y - 0.08 - radius * 5), float(radius), blur=0)
    add_shore(canvas, shore_y)
    side = canvas.pick_item([-1, 1])
    paint_sky_lantern(canvas, (side * -0.3, canvas.top * 0.62), 0.06, blur=0.001)
    paint_sky_lantern(canvas, (side * canvas.pick_number(0.08, 0.2), canvas.top * 0.25), 0.125, blur=0)


def draw_sparklers(canvas: Canvas) -> None:
    canvas.fill_gradient(canvas.pick_item(["#0a1430 #14284a #2a1c30", "#170b24 #2e1436 #35161c"]))
    scatter_bokeh(canvas, [*WARM_LIGHTS, parse_color("#5c9dff")], count=46, radius=0.06, brightness=0.3)
    paint_crowd(canvas, canvas.bottom - 0.2, 0.065, (NIGHT_BLACK * 3, AMBER * 0.22), raised_arm_share=0.2, blur=0.012)
    side = canvas.pick_item([-1, 1])
    for x, y, length in ((side * 0.27, 0.1, 0.2), (side * -0.08, canvas.pick_number(-0.17, -0.08), 0.4)):
        paint_shape(canvas, create_limb([(x, y), (x + side * 0.16, canvas.bottom)], [0.004, 0.003]), AMBER * 0.11)
        paint_shape(canvas, create_limb([(x, y), (x - side * 0.012, y - 0.06)], [0.004, 0.003]), AMBER * 0.7)
        add_glow(canvas, (x, y), length * 0.7, AMBER * 0.16)
        add_sparks(canvas, canvas.random.normal((x, y), 0.004, (150, 2)), length, brightness=4.5)
        add_glow(canvas, (x, y), length * 0.06, WARM_WHITE * 14)


def draw_sparkler_heart(canvas: Canvas) -> None:
    ground_y = 0.36
    canvas.fill_gradient(canvas.pick_item(["#080b26 #17204f #4a2a5e", "#0d0822 #2a1145 #6b2450"]), bottom=ground_y)
    add_stars(canvas, ground_y)
    paint_hills(canvas, ground_y - 0.035, 0.014, NIGHT_BLACK, roughness=0.68)
    add_glow(canvas, (0, -0.04), 0.36, parse_color("#ff6a4d") * 0.11)
    angles = np.linspace(0, math.tau * 2, 9000)
    scale = 0.0195 * (1 + 0.03 * np.sin(angles * 1.5 + canvas.pick_number(0, 6)))
    x = scale * 16 * np.sin(angles) ** 3
    y = -0.08 - scale * (13 * np.cos(angles) - 5 * np.cos(2 * angles) - 2 * np.cos(3 * angles) - np.cos(4 * angles))
    x = x + y * canvas.pick_number(-0.15, 0.15)
    speed = np.hypot(np.gradient(x), np.gradient(y))
    jitter = canvas.random.normal(0, 0.0014, (2, len(x)))
    add_particles(canvas, x + jitter[0], y + jitter[1], speed / speed.mean() * 11, AMBER + 0.08)
    add_sparks(canvas, canvas.random.choice(np.column_stack([x, y]), 520, p=speed / speed.sum()), 0.09, brightness=3)
    add_water(canvas, ground_y)
