"""Party scenes drawn in code, which the demo seed uploads as photos."""

from collections.abc import Callable

from PIL import Image

from dev.scenes import dancing, decorations, night, table, wedding
from dev.scenes.camera import develop_photo
from dev.scenes.canvas import Canvas

PORTRAIT_SIZE = (900, 1200)
LANDSCAPE_SIZE = (1200, 900)

SCENES: dict[str, Callable[[Canvas], None]] = {
    "balloons": decorations.draw_balloons,
    "birthday_cake": table.draw_birthday_cake,
    "bouquet": wedding.draw_bouquet,
    "confetti_crowd": dancing.draw_confetti_crowd,
    "fireworks": night.draw_fireworks,
    "first_dance": dancing.draw_first_dance,
    "mirror_ball": dancing.draw_mirror_ball,
    "paper_lanterns": decorations.draw_paper_lanterns,
    "rings": wedding.draw_rings,
    "sky_lanterns": night.draw_sky_lanterns,
    "soap_bubbles": decorations.draw_soap_bubbles,
    "sparkler_heart": night.draw_sparkler_heart,
    "sparklers": night.draw_sparklers,
    "string_lights": decorations.draw_string_lights,
    "sunset_couple": dancing.draw_sunset_couple,
    "toast": table.draw_toast,
}


def render_scene(scene_name: str, seed: int) -> Image.Image:
    """Draw a scene. `seed` selects its colours and composition; an even one is portrait, an odd one landscape."""
    width, height = LANDSCAPE_SIZE if seed % 2 else PORTRAIT_SIZE
    canvas = Canvas(width, height, seed)
    SCENES[scene_name](canvas)
    return develop_photo(canvas)
