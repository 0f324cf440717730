import numpy as np
import pytest

from dev.scenes import SCENES, render_scene


@pytest.mark.parametrize(("seed", "scene_name"), list(enumerate(SCENES)))
def test_scene_has_highlights_and_shadows(seed, scene_name):
    luminance = np.asarray(render_scene(scene_name, seed).convert("L"))

    darkest, brightest = np.percentile(luminance, [0.5, 99.9])
    assert brightest - darkest > 90


@pytest.mark.parametrize(("seed", "expected_size"), [(0, (900, 1200)), (1, (1200, 900))])
def test_seed_selects_the_orientation(seed, expected_size):
    assert render_scene("sparklers", seed).size == expected_size


def test_same_seed_draws_the_same_image():
    assert render_scene("sparklers", 4).tobytes() == render_scene("sparklers", 4).tobytes()


def test_another_seed_changes_more_than_the_grain():
    first, second = (np.asarray(render_scene("sparklers", seed).reduce(20), dtype=float) for seed in (2, 4))

    assert np.abs(first - second).mean() > 5
