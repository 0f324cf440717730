"""Turns a canvas into a photograph: bloom, vignette, tone curve and grain."""

import numpy as np
from PIL import Image

from dev.scenes.canvas import Array, Canvas, compute_falloff, resize_array

BLOOM_DOWNSCALE = 10
BLOOM_THRESHOLD = 0.8
BLOOM_STRENGTH_BY_RADIUS = {1.0: 0.22, 3.6: 0.2, 13.0: 0.22}
VIGNETTE_RADIUS = 1.15
BLACK_LEVEL = np.array([0.0012, 0.001, 0.0026], dtype=np.float32).reshape(3, 1, 1)
GRAIN_AMPLITUDE = 9


def build_blur_matrix(size: int, radius: float) -> Array:
    indices = np.arange(size, dtype=np.float32)
    weights = compute_falloff(indices[:, np.newaxis] - indices, radius)
    matrix: Array = weights / weights.sum(axis=1, keepdims=True)
    return matrix


def add_bloom(canvas: Canvas) -> None:
    for channel in canvas.pixels:
        highlights = np.asarray(Image.fromarray(np.maximum(channel - BLOOM_THRESHOLD, 0)).reduce(BLOOM_DOWNSCALE))
        row_count, column_count = highlights.shape
        bloom = np.zeros_like(highlights)
        for radius, strength in BLOOM_STRENGTH_BY_RADIUS.items():
            # `einsum` stays on the calling thread. `@` would start a BLAS thread pool that costs more than it saves.
            blurred_columns = np.einsum("ij,jk->ik", build_blur_matrix(row_count, radius), highlights)
            bloom += strength * np.einsum("ij,kj->ik", blurred_columns, build_blur_matrix(column_count, radius))
        channel += resize_array(bloom, canvas.width, canvas.height)


def develop_photo(canvas: Canvas) -> Image.Image:
    add_bloom(canvas)
    vignette = compute_falloff(canvas.x, VIGNETTE_RADIUS) * compute_falloff(canvas.y, VIGNETTE_RADIUS) * 1.15
    exposure = np.maximum(canvas.pixels, 0) * vignette + BLACK_LEVEL
    grain = (canvas.random.random(vignette.shape, dtype=np.float32) - 0.5) * GRAIN_AMPLITUDE
    levels = np.clip(np.sqrt(np.tanh(exposure)) * 255 + grain, 0, 255).astype(np.uint8)
    return Image.merge("RGB", [Image.fromarray(channel) for channel in levels])
