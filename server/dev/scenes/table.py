"""Close-ups on the table: the cake and the toast."""

import math

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors
from dev.scenes.lights import AMBER, WARM_LIGHTS, WARM_WHITE, add_bokeh, add_glint, add_glow, scatter_bokeh
from dev.scenes.scenery import add_reflection
from dev.scenes.shapes import create_ellipse, create_limb, paint_shape, transform_shape

ELLIPSE_RATIO = 0.24
"""How flat a horizontal circle appears from the camera."""

CAKE_PALETTES = ["#ffd9c4 #5c2a1c", "#ff9fb0 #fff0dc", "#a8e0d0 #ff8fa3"]
CANDLE_COLORS = parse_colors("#ff8fa3 #7fdcd0 #ffd166 #c9a3ff")
CHAMPAGNE = parse_color("#ffc45c")


def paint_cylinder(
    canvas: Canvas, top_y: float, radius: float, height: float, color: Array, icing: Array | None = None
) -> None:
    """Paint an upright cylinder on the vertical centre line. `icing` covers its top and drips down its side."""
    margin = radius * ELLIPSE_RATIO + 0.01
    region = canvas.get_region(-radius - 0.01, top_y - margin, radius + 0.01, top_y + height + margin)
    x = np.clip(region.x / radius, -1, 1)
    depth = np.sqrt(1 - x**2)
    below_rim = region.y - top_y - depth * radius * ELLIPSE_RATIO
    lighting = 0.14 + 0.62 * np.maximum(depth * 0.85 - x * 0.5, 0) ** 1.5 + 0.25 * compute_falloff(x - 1, 0.07)
    side = color * (lighting * (1 - 0.45 * below_rim / height) * (1 + 0.025 * np.sin(below_rim * 260 + x * 3)))
    if icing is not None:
        drip_positions = (np.arcsin(x) / math.pi + 0.5) * 15
        drip_lengths = canvas.random.uniform(0.08, 0.5, 16).astype(np.float32)[drip_positions.astype(int)] * height
        drip_profile = (1 - np.minimum(abs(drip_positions % 1 - 0.5) * 2.3, 1) ** 2.6) ** 1.6
        below_icing = below_rim - 0.022 - drip_lengths * drip_profile
        side = side * (1 - 0.5 * compute_coverage(below_icing - 0.004, 0.02))
        gloss = compute_falloff(below_rim - 0.007, 0.005) * compute_falloff(x + 0.3, 0.5) * 0.3
        side += (icing * lighting * 1.3 + gloss - side) * compute_coverage(below_icing, 0.003)
    outside = np.maximum(abs(region.x) - radius, np.maximum(below_rim - height, top_y - region.y))
    region.blend_color(side * WARM_WHITE**0.4, compute_coverage(outside, 0.003))
    top_distance = np.sqrt((region.x / radius) ** 2 + ((region.y - top_y) / (radius * ELLIPSE_RATIO)) ** 2)
    top_color = (color if icing is None else icing + 0.05) * WARM_WHITE**0.6 * (1.25 - 0.55 * top_distance**2)
    region.blend_color(top_color, compute_coverage(top_distance - 1, 0.025))


def paint_bead(canvas: Canvas, center: Point, radius: float, color: Array) -> None:
    region = canvas.get_local_region(center, radius, extent=1.6)
    distance = np.sqrt(region.x**2 + region.y**2)
    gloss = compute_falloff(region.x + 0.3, 0.2) * compute_falloff(region.y + 0.5, 0.16)
    shading = 0.15 + compute_falloff(region.x + 0.25, 0.85) * compute_falloff(region.y + 0.45, 0.85)
    region.pixels *= 1 - 0.4 * compute_falloff(region.x, 0.9) * compute_falloff(region.y - 0.8, 0.4)
    region.blend_color(color * shading + WARM_WHITE * gloss, compute_coverage(distance - 1, 0.002 / radius))


def paint_candle(canvas: Canvas, base: Point, height: float, color: Array) -> None:
    (base_x, base_y), radius = base, 0.0085
    top_y = base_y - height
    region = canvas.get_region(base_x - 0.02, top_y, base_x + 0.02, base_y)
    x = (region.x - base_x) / radius
    stripes = compute_coverage(np.sin(region.y * 210 + x * 1.6), 0.7)
    wax = (color + (WARM_WHITE - color) * stripes) * (0.3 + 0.45 * compute_falloff(x + 0.3, 0.8))
    region.blend_color(wax + AMBER * compute_falloff(region.y - top_y, 0.025), compute_coverage(abs(x) - 1, 0.25))

    flame_center = (base_x, top_y - 0.036)
    add_glow(canvas, flame_center, 0.055, AMBER * 0.2)
    flame = canvas.get_local_region(flame_center, 0.032, angle=canvas.pick_number(-0.15, 0.15))
    distance = np.sqrt((flame.x / (0.3 + 0.17 * np.clip(flame.y, -1, 1))) ** 2 + flame.y**2)
    flame.add_light(
        AMBER * 2.2 * compute_coverage(distance - 0.95, 0.3) + WARM_WHITE * 6 * compute_falloff(distance, 0.5)
    )
    paint_shape(canvas, create_limb([(base_x, top_y), (base_x, top_y - 0.012)], [0.001, 0.001]), AMBER * 0.1)


def draw_birthday_cake(canvas: Canvas) -> None:
    frosting, icing = parse_colors(canvas.pick_item(CAKE_PALETTES))
    top_y, radius, height = 0.03, 0.31, 0.24
    canvas.fill_gradient("#140a14 #2e141c #4a2418")
    scatter_bokeh(canvas, [*WARM_LIGHTS, frosting], count=60, radius=0.052, brightness=0.42, bottom=0.15)
    add_reflection(canvas, 0.22, reflectance=0.4)
    add_glow(canvas, (0, -0.1), 0.33, AMBER * 0.13)
    paint_shape(canvas, create_ellipse((0, top_y + height + 0.04), 0.42, 0.1), AMBER * 0, blur=0.018, opacity=0.8)
    paint_cylinder(canvas, top_y + height, 0.39, 0.014, parse_color("#a8968c"))
    paint_shape(canvas, create_ellipse((0, top_y + height + 0.012), 0.33, 0.08), AMBER * 0.02, blur=0.008, opacity=0.7)
    paint_cylinder(canvas, top_y, radius, height, frosting, icing)

    def get_ring_points(ring_radius: float, y: float, angles: Array) -> list[Point]:
        points = [
            (ring_radius * math.cos(angle), y + ring_radius * ELLIPSE_RATIO * math.sin(angle)) for angle in angles
        ]
        return sorted(points, key=lambda point: point[1])

    for point in get_ring_points(radius, top_y + height - 0.006, np.linspace(0, math.pi, 38)):
        paint_bead(canvas, point, 0.0135, WARM_WHITE * 0.5)
    berries = get_ring_points(radius * 0.87, top_y - 0.014, np.linspace(0, math.tau, 26, endpoint=False))
    berry_colors = parse_colors("#d41f3c #b3122e #3d3470 #e8384f")
    for point in berries[:13]:
        paint_bead(canvas, point, canvas.pick_number(0.017, 0.023), canvas.pick_item(berry_colors))
    candle_angles = np.linspace(0, math.tau, 7, endpoint=False) + canvas.pick_number(0.15, 0.3)
    for point in get_ring_points(radius * 0.62, top_y, candle_angles):
        paint_candle(canvas, point, canvas.pick_number(0.15, 0.18), canvas.pick_item(CANDLE_COLORS))
    for point in berries[13:]:
        paint_bead(canvas, point, canvas.pick_number(0.019, 0.026), canvas.pick_item(berry_colors))


def paint_flute(canvas: Canvas, rim_center: Point, bowl_height: float, angle: float, drink: Array) -> None:
    """Paint a champagne flute. Local y runs from 0 at the rim to 1 at the bottom of the bowl."""
    region = canvas.get_local_region(rim_center, bowl_height, extent=1.7, angle=angle)
    x, y = region.x, region.y
    bowl_y = np.clip(y, 0, 1)
    half_width = 0.012 + (0.15 + 0.085 * bowl_y) * (1 - bowl_y**3.2) ** 0.9 + 0.008 * compute_falloff(y - 1, 0.1)
    half_width += 0.03 * compute_falloff(y - 1.57, 0.05)
    across = x / half_width
    curve = np.sqrt(np.maximum(1 - across**2, 0))
    foot_distance = np.sqrt((x / 0.17) ** 2 + ((y - 1.56) / 0.035) ** 2)
    foot = 0.07 * compute_coverage(foot_distance - 1, 0.1) + 0.7 * compute_falloff(foot_distance - 1, 0.07)
    glass = compute_coverage(abs(x) - half_width, 0.006) * compute_coverage(-y - 0.03 * curve, 0.006)
    glass *= compute_coverage(y - 1.56, 0.02)

    below_surface = x * math.sin(angle) + y * math.cos(angle) - 0.24
    liquid = glass * compute_coverage(-below_surface, 0.008) * compute_coverage(y - 0.95, 0.03)
    lens = (
        0.16 + 0.9 * compute_falloff(across - 0.25, 0.45) * (0.45 + bowl_y) + 0.5 * compute_falloff(across + 0.8, 0.1)
    )
    region.blend_color(drink * lens, liquid * 0.86)
    foam = compute_falloff(below_surface, 0.018) * 0.8
    edges = compute_falloff(abs(x) - half_width + 0.004, 0.005) * 0.7
    rim = compute_falloff(abs(y) - 0.03 * curve + 0.003, 0.004) * 0.9
    streak = compute_coverage(abs(across + 0.58) - 0.06, 0.1) * compute_falloff(y - 0.35, 0.3) * 0.8
    region.add_light(WARM_WHITE**0.6 * (glass * (0.035 + foam + edges + rim + streak) + foot))

    for _ in range(110):
        depth = canvas.pick_number(0.29, 0.88)
        offset = canvas.pick_number(-0.17, 0.17) * (1 - depth**3)
        bubble_x, bubble_y = transform_shape([np.array([(offset, depth)])], rim_center, bowl_height, angle)[0][0]
        add_bokeh(canvas, (bubble_x, bubble_y), canvas.pick_number(0.001, 0.003), WARM_WHITE * 0.9, softness=0.6)


def draw_toast(canvas: Canvas) -> None:
    background, drink = canvas.pick_item(
        [
            ("#120c10 #33200f #1c100c", CHAMPAGNE),
            ("#081c24 #0f3a40 #0a1a24", CHAMPAGNE),
            ("#1c0a1c #45162e #1f0c18", parse_color("#ff9f80")),
        ]
    )
    canvas.fill_gradient(background)
    scatter_bokeh(canvas, WARM_LIGHTS, count=46, radius=0.075, brightness=0.3)
    scatter_bokeh(canvas, WARM_LIGHTS, count=40, radius=0.025, brightness=0.6)
    rim_y, bowl_height = canvas.pick_number(-0.3, -0.25), 0.5
    add_glow(canvas, (0, rim_y + 0.1), 0.3, AMBER * 0.12)
    for side in (-1, 1):
        paint_flute(
            canvas, (side * 0.08, rim_y + side * 0.008), bowl_height, -side * canvas.pick_number(0.22, 0.3), drink
        )
    for _ in range(45):
        x, y = canvas.random.normal((0, rim_y - 0.08), (0.07, 0.045))
        add_bokeh(canvas, (x, y), canvas.pick_number(0.001, 0.004), drink * 2 + 0.3, softness=0.5)
    add_glint(canvas, (0, rim_y - 0.018), 0.15, WARM_WHITE * 6)
