"""The winner rule."""

from collections.abc import Iterable
from datetime import datetime
from fractions import Fraction
from typing import NamedTuple
from uuid import UUID

# One enthusiastic friend should not beat a photo that several guests rated nearly as well.
SINGLE_RATING_PENALTY = Fraction(1, 2)


class RatedPhoto(NamedTuple):
    id: UUID
    star_sum: int
    rating_count: int
    uploaded_at: datetime


def compute_score(photo: RatedPhoto) -> Fraction:
    average = Fraction(photo.star_sum, photo.rating_count)
    return average - SINGLE_RATING_PENALTY if photo.rating_count == 1 else average


def rank_photos(photos: Iterable[RatedPhoto]) -> list[RatedPhoto]:
    """Return the photos of one task that have a rating, winner first."""
    return sorted(
        (photo for photo in photos if photo.rating_count > 0),
        key=lambda photo: (-compute_score(photo), -photo.rating_count, photo.uploaded_at, photo.id),
    )
