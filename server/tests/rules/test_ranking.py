from datetime import timedelta
from fractions import Fraction
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from knipsfest.ratings.ranking import RatedPhoto, rank_photos
from tests.support.api import NOW


def build_photo(stars, minute=0, photo_id=None):
    return RatedPhoto(photo_id or uuid4(), sum(stars), len(stars), NOW + timedelta(minutes=minute))


def generate_photos(min_rating_count):
    stars = st.lists(st.integers(1, 5), min_size=min_rating_count, max_size=6)
    return st.lists(st.builds(build_photo, stars, st.integers(0, 2), st.uuids()), max_size=8)


@pytest.mark.parametrize(
    ("winner_stars", "loser_stars"),
    [([5, 4], [5]), ([5], [4, 4]), ([5], [5, 4, 4]), ([4, 4, 4], [4, 4]), ([5, 5], [5, 5, 5, 4]), ([1, 1], [1])],
)
def test_winner_of_two_photos(winner_stars, loser_stars):
    winner, loser = build_photo(winner_stars, minute=1), build_photo(loser_stars, minute=0)

    assert rank_photos([loser, winner]) == [winner, loser]


def test_averages_that_round_to_the_same_value_still_differ():
    winner, loser = build_photo([5] * 98 + [4]), build_photo([5] * 195 + [4] * 2)

    assert rank_photos([loser, winner]) == [winner, loser]


def test_equal_ratings_go_to_the_earlier_upload():
    winner, loser = build_photo([4], 0, UUID(int=2)), build_photo([4], 1, UUID(int=1))

    assert rank_photos([loser, winner]) == [winner, loser]


def test_complete_tie_goes_to_the_lower_id():
    winner, loser = build_photo([4], 0, UUID(int=1)), build_photo([4], 0, UUID(int=2))

    assert rank_photos([loser, winner]) == [winner, loser]


@given(generate_photos(min_rating_count=0))
def test_exactly_the_rated_photos_are_ranked(photos):
    assert sorted(rank_photos(photos)) == sorted(photo for photo in photos if photo.rating_count > 0)


@given(generate_photos(min_rating_count=0), st.data())
def test_ranking_is_independent_of_the_input_order(photos, data):
    assert rank_photos(data.draw(st.permutations(photos))) == rank_photos(photos)


@given(generate_photos(min_rating_count=2))
def test_photos_with_several_ratings_rank_by_average_then_count(photos):
    keys = [(Fraction(photo.star_sum, photo.rating_count), photo.rating_count) for photo in rank_photos(photos)]

    assert keys == sorted(keys, reverse=True)
