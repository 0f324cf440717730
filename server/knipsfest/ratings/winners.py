"""Presents the stored results. Nothing here ranks photos again."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import select

from knipsfest.access import require_member
from knipsfest.context import Context
from knipsfest.database import inline_integer
from knipsfest.photos.models import Photo
from knipsfest.photos.queries import EVENT_ID, SELECT_VISIBLE_PHOTOS, fetch_rows, serialize_photos
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.ratings.schemas import LeaderboardEntry, RankedPhoto, TaskResult, Winners
from knipsfest.tasks.models import Task
from knipsfest.users.nicknames import fold_name

LAST_SHOWN_RANK = 3

SELECT_TASKS = select(Task.id, Task.winner_photo_id).where(Task.event_id == EVENT_ID).order_by(Task.position)
SELECT_TOP_PHOTOS = SELECT_VISIBLE_PHOTOS.where(Photo.final_rank <= inline_integer(LAST_SHOWN_RANK)).order_by(
    Photo.final_rank
)


def get_winners(context: Context, user_id: UUID, event_id: UUID) -> Winners:
    member = require_member(context, user_id, event_id)
    member.require_unexpired_photos()
    member.require_results()

    rows = fetch_rows(context, member, SELECT_TOP_PHOTOS)
    ranked_photos_by_task_id: defaultdict[UUID, list[RankedPhoto]] = defaultdict(list)
    for row, photo in zip(rows, serialize_photos(context, member, rows), strict=True):
        ranked_photo = RankedPhoto(
            rank=row.final_rank, photo=photo, avg_rating=photo.avg_rating, rating_count=photo.rating_count
        )
        ranked_photos_by_task_id[photo.task_id].append(ranked_photo)

    results = [
        build_task_result(task.id, task.winner_photo_id, ranked_photos_by_task_id[task.id])
        for task in fetch_rows(context, member, SELECT_TASKS)
    ]
    return Winners(items=results, leaderboard=build_leaderboard([result.photo for result in results if result.photo]))


def build_task_result(task_id: UUID, winner_photo_id: UUID | None, ranked_photos: list[RankedPhoto]) -> TaskResult:
    """`ranked_photos` are the ones that the caller sees, so the winner may be missing from them."""
    runners_up = [ranked_photo for ranked_photo in ranked_photos if ranked_photo.rank > 1]
    winner = next((ranked_photo for ranked_photo in ranked_photos if ranked_photo.rank == 1), None)
    if winner is None:
        return TaskResult(
            task_id=task_id,
            status="no_winner" if winner_photo_id is None else "removed",
            photo=None,
            avg_rating=None,
            rating_count=0,
            runners_up=runners_up,
        )
    return TaskResult(
        task_id=task_id,
        status="winner",
        photo=winner.photo,
        avg_rating=winner.avg_rating,
        rating_count=winner.rating_count,
        runners_up=runners_up,
    )


def build_leaderboard(winning_photos: list[PhotoSchema]) -> list[LeaderboardEntry]:
    """Members with equally many wins share a rank, and the following ranks are skipped: 1, 1, 3."""
    win_counts = Counter((photo.author_membership_id, photo.author_name) for photo in winning_photos)
    descending_counts = sorted(win_counts.values(), reverse=True)
    entries = [
        LeaderboardEntry(
            rank=1 + descending_counts.index(win_count),
            membership_id=membership_id,
            display_name=display_name,
            win_count=win_count,
        )
        for (membership_id, display_name), win_count in win_counts.items()
    ]
    return sorted(entries, key=lambda entry: (entry.rank, fold_name(entry.display_name)))
