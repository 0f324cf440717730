"""Scenes in a decorated garden."""

import math

import numpy as np

from dev.scenes.canvas import Array, Canvas, Point, compute_coverage, compute_falloff, parse_color, parse_colors
from dev.scenes.lights import AMBER, WARM_LIGHTS, WARM_WHITE, add_bokeh, add_glint, add_glow, scatter_bokeh
from dev.scenes.people import paint_crowd
from dev.scenes.scenery import create_grass, paint_clouds, paint_foliage
from dev.scenes.shapes import create_limb, create_outline, create_stroke, paint_shape, rasterize_shape, transform_shape

CABLE_COLOR = parse_color("#120d14")
WHITE = parse_color("#ffffff")
DUSK_SKIES = ["#081830 #123a57 #4a5470 #d9854f", "#0c0c2b #241c52 #6b3563 #e0804f"]
BALLOON_PALETTES = ["#ff5f6d #ffc24d #3fd0c4 #fff0e0 #b980ff", "#ff8fa8 #ffd9cf #f2b55c #fff5ec #e8537a"]
LANTERN_COLORS = parse_colors("#ff5a4f #ffa63d #ff6f9c #3fd0c4 #ffd98a")
BULB = create_outline(
    [
        (-0.4, -1.6),
        (-0.45, -1),
        (-1.15, -0.3),
        (-0.9, 0.9),
        (0, 1.15),
        (0.9, 0.9),
        (1.15, -0.3),
        (0.45, -1),
        (0.4, -1.6),
    ]
)


def hang_cable(canvas: Canvas, center_y: float, slope: float, spacing: float, blur: float) -> list[Point]:
    """Paint a sagging cable across the canvas and return points on it, `spacing` apart."""
    x = np.linspace(canvas.left - 0.1, canvas.right + 0.1, 60)
    y = center_y + slope * x - 0.32 * x**2
    paint_shape(canvas, create_stroke(x, y, spacing * 0.011), CABLE_COLOR, blur)
    hook_xs = np.arange(canvas.left + canvas.pick_number(0, spacing), canvas.right + 0.05, spacing)
    return [(float(hook_x), float(np.interp(hook_x, x, y))) for hook_x in hook_xs]


def hang_distant_lights(canvas: Canvas, top: float, row_count: int) -> None:
    for row in range(row_count):
        spacing = 0.105 - row * 0.013
        slope = (-1) ** row * canvas.pick_number(0.1, 0.3)
        for x, y in hang_cable(canvas, top + row * 0.06, slope, spacing, blur=0.005):
            color = canvas.pick_item(WARM_LIGHTS) * canvas.pick_number(0.4, 1.3)
            add_bokeh(canvas, (x, y + 0.012), spacing * 0.27, color)


def paint_bulb(canvas: Canvas, hook: Point, radius: float) -> None:
    center = (hook[0], hook[1] + radius * 2.6)
    add_glow(canvas, center, radius * 2.6, AMBER * 0.2)
    region, coverage = rasterize_shape(canvas, transform_shape(BULB, center, radius))
    x, y = (region.x - center[0]) / radius, (region.y - center[1]) / radius
    distance = np.sqrt(x**2 + y**2)
    filament = compute_falloff(x - 0.17 * np.sin(y * 17), 0.07) * compute_coverage(abs(y + 0.05) - 0.45, 0.2)
    glass = 0.35 + 3 * compute_falloff(distance, 0.58) + 0.6 * compute_falloff(distance - 0.97, 0.09)
    region.blend_color(AMBER * glass + WARM_WHITE * filament * 7, coverage * 0.85)
    socket = create_limb(
        [hook, (hook[0], hook[1] + radius * 0.5), (hook[0], hook[1] + radius)],
        [radius * share for share in (0.14, 0.4, 0.44)],
    )
    paint_shape(canvas, socket, CABLE_COLOR * 2)


def draw_string_lights(canvas: Canvas) -> None:
    canvas.fill_gradient(canvas.pick_item(DUSK_SKIES))
    paint_foliage(canvas, parse_color("#0a1620"), blur=0.007)
    hang_distant_lights(canvas, top=-0.02, row_count=5)
    paint_crowd(canvas, canvas.bottom - 0.17, 0.04, (parse_color("#2b1626"), AMBER * 0.5), 0.12, blur=0.007)
    slope = canvas.pick_item([-1, 1]) * canvas.pick_number(0.15, 0.3)
    for hook in hang_cable(canvas, canvas.top * 0.42, slope, spacing=0.29, blur=0):
        paint_bulb(canvas, hook, 0.06)


def paint_paper_lantern(canvas: Canvas, hook: Point, radius: float, color: Array, softness: float) -> None:
    center = (hook[0], hook[1] + radius * canvas.pick_number(1.15, 1.7))
    paint_shape(canvas, create_limb([hook, center], [0.0012, 0.0012]), CABLE_COLOR, blur=softness * radius / 3)
    add_glow(canvas, center, radius * 1.5, color * 0.16)
    region = canvas.get_local_region(center, radius, angle=canvas.pick_number(-0.1, 0.1))
    distance = np.sqrt(region.x**2 + (region.y / 0.92) ** 2)
    depth = np.sqrt(np.maximum(1 - distance**2, 0))
    latitude = np.arcsin(np.clip(region.y + depth * 0.22, -1, 1))
    ribs = 1 - max(0.34 - softness * 2, 0) * np.cos(latitude * 17) ** 10
    light = color * (0.2 + 0.9 * depth**2) + (color + WARM_WHITE) * compute_falloff(distance, 0.42) * 0.7
    opening = compute_coverage(np.sqrt((region.x / 0.3) ** 2 + ((region.y - 0.82) / 0.07) ** 2) - 1, 0.3 + softness * 9)
    region.blend_color(light * ribs + WARM_WHITE * opening * 1.5, compute_coverage(distance - 1, softness))


def draw_paper_lanterns(canvas: Canvas) -> None:
    canvas.fill_gradient("#0b1838 #1a3560 #4a3a6e #8a4a5c")
    paint_foliage(canvas, parse_color("#081220"), blur=0.006)
    hang_distant_lights(canvas, top=canvas.bottom - 0.3, row_count=3)
    paint_crowd(canvas, canvas.bottom - 0.07, 0.036, (parse_color("#1a0f20"), AMBER * 0.4), 0.1, blur=0.007)
    side, color_index = canvas.pick_item([-1, 1]), canvas.pick_item(range(len(LANTERN_COLORS)))
    for center_y, radius, softness in ((0.08, 0.04, 0.3), (-0.08, 0.065, 0.12), (canvas.top * 0.58, 0.125, 0.02)):
        side = -side
        for hook in hang_cable(canvas, center_y, side * 0.2, radius * 2.7, blur=softness * 0.015):
            color_index = (color_index + 1) % len(LANTERN_COLORS)
            paint_paper_lantern(canvas, hook, radius, LANTERN_COLORS[color_index], softness)


def paint_balloon(canvas: Canvas, center: Point, radius: float, angle: float, color: Array, softness: float) -> None:
    knot = transform_shape([np.array([(0, 1.1), (0.09, 1.3), (-0.09, 1.3)])], center, radius, angle)
    paint_shape(canvas, knot, color * 0.6, blur=softness * radius / 2)
    region = canvas.get_local_region(center, radius, extent=1.45, angle=angle)
    y = region.y / 1.2
    x = region.x / (1 - 0.17 * y)
    distance = np.sqrt(x**2 + y**2)
    depth = np.sqrt(np.maximum(1 - distance**2, 0))
    diffuse = np.maximum(-0.45 * x - 0.55 * y + 0.7 * depth, 0)
    transmitted = compute_falloff(x - 0.35, 0.5) * compute_falloff(y - 0.55, 0.35)
    highlight_distance = np.sqrt((x + 0.42 + (y + 0.48) * 0.5) ** 2 * 1.8 + (y + 0.48) ** 2)
    gloss = 0.75 * compute_coverage(highlight_distance - 0.15, 0.1 + softness) + 0.16 * compute_falloff(
        highlight_distance, 0.45
    )
    surface = color * (0.3 + 0.75 * diffuse + 0.4 * transmitted) + WHITE * (gloss + 0.2 * (1 - depth) ** 3)
    region.pixels *= 1 - 0.14 * compute_coverage(distance - 1.02, 0.25)
    region.blend_color(surface, compute_coverage(distance - 1, softness) * 0.96)


def draw_balloons(canvas: Canvas) -> None:
    colors = parse_colors(canvas.pick_item(BALLOON_PALETTES))
    canvas.fill_gradient(canvas.pick_item(["#2f86d6 #6fbcec #cfe6f2 #ffe2c7", "#3aa3c4 #8ad4de #f7e0d6 #ffc7b0"]))
    paint_clouds(canvas, WHITE * 1.1, parse_color("#e3d9ec"), center_y=0.25, spread=0.45)
    for _ in range(12):
        radius, angle = canvas.pick_number(0.014, 0.035), canvas.pick_number(-0.3, 0.3)
        paint_balloon(canvas, canvas.pick_point(), radius, angle, canvas.pick_item(colors) * 0.85 + 0.1, softness=0.22)
    bunch_x, turn = canvas.pick_number(-0.08, 0.08), canvas.pick_number(0, 6)
    golden_angle = math.pi * (3 - math.sqrt(5))
    progress = np.linspace(0, 1, 24)
    centers = []
    for index in range(15, -1, -1):
        direction, reach = turn + index * golden_angle, 0.08 * math.sqrt(index)
        x, y = bunch_x + reach * math.cos(direction), canvas.top * 0.22 + reach * math.sin(direction) * 0.85
        ribbon_x = x + (bunch_x * 2 - x) * progress**0.85 + 0.004 * np.sin(progress * 14 + index)
        paint_shape(
            canvas,
            create_stroke(ribbon_x, y + (canvas.bottom + 0.05 - y) * progress, 0.0009),
            colors[index % len(colors)] * 0.6,
            opacity=0.8,
        )
        centers.append((x, y))
    for index, (x, y) in enumerate(centers):
        radius = canvas.pick_number(0.088, 0.1) + index * 0.001
        paint_balloon(canvas, (x, y), radius, (x - bunch_x) * 1.2, colors[index % len(colors)], softness=0.022)


def paint_soap_bubble(canvas: Canvas, center: Point, radius: float, softness: float) -> None:
    region = canvas.get_local_region(center, radius)
    distance = np.sqrt(region.x**2 + region.y**2)
    phase = canvas.pick_number(0, 6)
    thickness = 5 * region.y + 6 * distance**2 + 1.3 * np.sin(region.x * 3.5 + phase + np.sin(region.y * 4))
    film = 0.55 + 0.45 * np.cos(thickness + phase + np.array([0, 2.1, 4.2], dtype=np.float32).reshape(3, 1, 1))
    arcs = compute_falloff(distance - 0.76, 0.11) * compute_coverage(
        0.88 - abs(region.x * 0.6 + region.y * 0.8) / (distance + 0.001), 0.2
    )
    reflectance = 0.05 + 0.6 * np.minimum(distance, 1) ** 7 + 0.5 * arcs
    region.blend_color(film * 1.25 + 0.1, reflectance * compute_coverage(distance - 1, softness))
    add_glint(canvas, (center[0] - radius * 0.45, center[1] - radius * 0.58), radius * 0.6, WARM_WHITE * 4)


def draw_soap_bubbles(canvas: Canvas) -> None:
    canvas.fill_gradient("#4a6e3c #2c5a3c #3f6e34 #1c3d26")
    canvas.pixels *= np.exp(0.5 * canvas.create_noise(6, 6, octave_count=2))
    add_glow(canvas, (canvas.left * 0.75, canvas.top * 0.85), 0.42, parse_color("#ffd68f") * 1.3)
    scatter_bokeh(canvas, parse_colors("#ffe9a3 #d6f08a #fff4d6"), count=80, radius=0.05, brightness=0.3, bottom=0.2)
    paint_shape(canvas, create_grass(canvas, canvas.bottom, 0.3, 90), parse_color("#8aa845"), blur=0.008, opacity=0.6)
    for radius in sorted(0.015 + 0.06 * canvas.random.random(24) ** 2):
        paint_soap_bubble(canvas, canvas.pick_point(), float(radius), softness=0.1)
    side = canvas.pick_item([-1, 1])
    paint_soap_bubble(canvas, (side * -0.24, 0.2), 0.11, softness=0.02)
    paint_soap_bubble(canvas, (side * 0.1, -0.06), canvas.pick_number(0.19, 0.24), softness=0.012)
