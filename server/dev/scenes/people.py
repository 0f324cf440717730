"""Silhouettes of guests and of a couple."""

import math

from dev.scenes.canvas import Array, Canvas, Point
from dev.scenes.shapes import Shape, create_ellipse, create_limb, create_outline, paint_backlit_shape, transform_shape

# The couple stands on (0, 0) and is 1 tall. He faces right and she faces left.
# fmt: off
HEAD_IN_PROFILE: list[Point] = [
    (-0.5, 1.5), (-0.5, 0.75), (-0.92, 0.25), (-0.95, -0.6), (-0.3, -1.08), (0.5, -1.0), (0.84, -0.5), (0.82, -0.12),
    (1.08, 0.26), (1.08, 0.26), (0.84, 0.36), (0.92, 0.54), (0.8, 0.66), (0.84, 0.98), (0.3, 1.0), (0.25, 1.5),
]
JACKET: list[Point] = [
    (-0.105, -0.865), (-0.15, -0.82), (-0.172, -0.73), (-0.15, -0.61), (-0.165, -0.45), (-0.165, -0.45),
    (-0.03, -0.44), (-0.03, -0.44), (-0.03, -0.6), (-0.022, -0.73), (-0.045, -0.81), (-0.062, -0.85),
]
GOWN: list[Point] = [
    (0.052, -0.79), (0.04, -0.745), (-0.005, -0.69), (0.008, -0.645), (0.0, -0.58), (-0.025, -0.45), (-0.04, -0.2),
    (-0.06, 0.01), (-0.06, 0.01), (0.25, 0.015), (0.56, 0.01), (0.56, 0.01), (0.36, -0.06), (0.25, -0.22),
    (0.17, -0.46), (0.08, -0.57), (0.088, -0.63), (0.128, -0.72), (0.098, -0.765), (0.098, -0.8),
]
VEIL: list[Point] = [
    (0.12, -0.865), (0.12, -0.865), (0.22, -0.8), (0.36, -0.66), (0.56, -0.64), (0.74, -0.52), (0.74, -0.52),
    (0.58, -0.48), (0.5, -0.36), (0.32, -0.42), (0.18, -0.62),
]
# A guest's head is centred on (0, 0) and has a radius of about 1.
TORSO: list[Point] = [
    (-0.5, 0.5), (-0.5, 1.35), (-1.9, 1.7), (-2.1, 3.2), (-1.7, 14), (1.7, 14), (2.1, 3.2), (1.9, 1.7), (0.5, 1.35),
    (0.5, 0.5),
]
LONG_HAIR: list[Point] = [(0, -1.3), (1.05, -0.8), (1.1, 0.6), (1.4, 2.2), (-1.4, 2.2), (-1.1, 0.6), (-1.05, -0.8)]
# fmt: on


def create_couple() -> Shape:
    head = create_outline(HEAD_IN_PROFILE)
    return [
        *transform_shape(head, (-0.062, -0.915), 0.06, angle=0.36),
        *transform_shape(create_ellipse((0, 0), 0.056, 0.03), (-0.052, -0.957), angle=0.15),
        *create_outline(JACKET),
        *create_limb([(-0.112, -0.48), (-0.125, -0.26), (-0.155, -0.02)], [0.048, 0.034, 0.024]),
        *create_limb([(-0.078, -0.48), (-0.062, -0.26), (-0.08, -0.02)], [0.046, 0.033, 0.024]),
        *create_limb([(-0.162, -0.012), (-0.1, -0.004)], [0.018, 0.011]),
        *create_limb([(-0.09, -0.77), (-0.05, -0.63), (0.075, -0.585)], [0.034, 0.028, 0.018]),
        *transform_shape(head, (0.062, -0.845), 0.053, angle=0.3, direction=-1),
        *create_ellipse((0.078, -0.858), 0.046, 0.048),
        *create_ellipse((0.13, -0.842), 0.027, 0.027),
        *create_outline(GOWN),
        *create_limb([(0.075, -0.735), (-0.005, -0.71), (-0.075, -0.82)], [0.023, 0.018, 0.012]),
    ]


def create_veils() -> list[Shape]:
    """Return the layers of the veil that belongs to `create_couple`."""
    pin_x, pin_y = VEIL[0]
    veil = transform_shape(create_outline(VEIL), (-pin_x, -pin_y))
    return [transform_shape(veil, VEIL[0], scale, angle) for scale, angle in ((1, 0), (0.86, 0.16), (0.95, 0.36))]


def create_raised_arm(canvas: Canvas, side: int) -> Shape:
    elbow = (side * canvas.pick_number(2.2, 3.1), canvas.pick_number(-0.8, -0.2))
    angle = side * canvas.pick_number(-0.35, 0.3)
    forearm = create_limb([(0, 0), (0, -0.7), (0, -2.3), (0, -2.85)], [0.4, 0.41, 0.22, 0.34])
    spread = canvas.pick_number(0.08, 0.24)
    for finger in (-1.5, -0.5, 0.5, 1.5):
        tip = (finger * 0.16 + math.sin(finger * spread) * 0.7, -3.85 + abs(finger) * 0.14)
        forearm += create_limb([(finger * 0.16, -3), tip], [0.1, 0.07])
    forearm += create_limb([(-side * 0.2, -2.6), (-side * 0.68, -3.1)], [0.13, 0.08])
    return create_limb([(side * 1.45, 2.2), elbow], [0.62, 0.4]) + transform_shape(forearm, elbow, angle=angle)


def create_guest(canvas: Canvas, raised_arm_share: float) -> Shape:
    guest = create_ellipse((0, 0), 0.84, 1.08) + create_outline(TORSO)
    hairstyles = [
        create_outline(LONG_HAIR),
        create_ellipse((0.2, -1.2), 0.45, 0.4),
        create_ellipse((0, -0.4), 0.93, 0.8),
    ]
    guest += canvas.pick_item(hairstyles)
    for side in (-1, 1):
        if canvas.pick_number(0, 1) < raised_arm_share:
            guest += create_raised_arm(canvas, side)
    return guest


def paint_crowd(
    canvas: Canvas,
    head_y: float,
    head_radius: float,
    colors: tuple[Array, Array],
    raised_arm_share: float,
    blur: float = 0,
) -> None:
    """Paint one row of guests from behind. `colors` are the body's and the rim light's."""
    crowd: Shape = []
    x = canvas.left
    while x < canvas.right + head_radius:
        center = (x, head_y + head_radius * canvas.pick_number(-0.8, 0.8))
        scale, lean = head_radius * canvas.pick_number(0.9, 1.1), canvas.pick_number(-0.12, 0.12)
        crowd += transform_shape(create_guest(canvas, raised_arm_share), center, scale, lean)
        x += head_radius * canvas.pick_number(3.2, 5)
    paint_backlit_shape(canvas, crowd, *colors, blur)
