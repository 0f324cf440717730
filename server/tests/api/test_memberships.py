from datetime import timedelta

import pytest
from sqlalchemy import select

from knipsfest.memberships.models import Membership
from tests.support.api import PURGE_AT, STARTS_AT, get_error, require_json


def get_display_name(user, event):
    return user.get_event(event)["displayName"]


def list_members(user, event, **query):
    return require_json(user.get(f"/events/{event['id']}/memberships", query_string=query))


def get_display_names(page):
    return [membership["displayName"] for membership in page["items"]]


@pytest.fixture(params=["removal", "leaving"])
def end_membership(request, host, event):
    return lambda member: (host if request.param == "removal" else member).remove_member(event, member)


def test_guest_joins_and_sees_the_same_tasks(create_user, event):
    joined_event = create_user("Gustav").join_event(event)

    assert (joined_event["role"], joined_event["tasks"]) == ("guest", event["tasks"])


def test_code_is_accepted_as_guests_type_it(create_user, event):
    code = event["joinCode"].lower()

    assert require_json(create_user("Gustav").send_join(f" {code[:3]} {code[3:]}"))["id"] == event["id"]


@pytest.mark.parametrize("code", ["ZZZZZZ", "", "abc", "\x00"])
def test_unknown_code_returns_404(guest, code):
    assert get_error(guest.send_join(code)) == (404, "event_not_found")


def test_joining_again_changes_nothing(guest, event):
    event_before = guest.get_event(event)

    assert guest.join_event(event) == event_before


def test_host_stays_host_when_joining_with_the_code(host, event):
    assert host.join_event(event)["role"] == "host"


@pytest.mark.parametrize("now", [STARTS_AT - timedelta(days=1), PURGE_AT - timedelta(seconds=1)])
def test_joining_works_from_before_the_start_until_the_purge(create_user, event, clock, now):
    clock.set_time(now)

    assert create_user("Gustav").join_event(event)["memberCount"] == 2


def test_code_of_a_purged_event_returns_404(create_user, event, clock):
    clock.set_time(PURGE_AT)

    assert get_error(create_user("Gustav").send_join(event["joinCode"])) == (404, "event_not_found")


def test_reset_replaces_the_code(host, create_user, event):
    new_code = require_json(host.post(f"/events/{event['id']}/join-code"))["joinCode"]
    user = create_user("Gustav")

    assert [user.send_join(code).status_code for code in (event["joinCode"], new_code)] == [404, 200]


def test_duplicate_names_get_suffixes_ignoring_case(create_guest, event):
    guests = [create_guest(nickname) for nickname in ("Anna", "ANNA", "anna")]

    assert [get_display_name(guest, event) for guest in guests] == ["Anna", "ANNA 2", "anna 3"]


def test_suffix_stays_when_the_first_holder_leaves(create_guest, event):
    first_anna, second_anna = create_guest("Anna"), create_guest("Anna")

    first_anna.leave_event(event)

    assert get_display_name(second_anna, event) == "Anna 2"


def test_newcomer_gets_the_lowest_free_suffix(create_guest, event):
    annas = [create_guest("Anna") for _ in range(3)]
    annas[1].leave_event(event)

    assert get_display_name(create_guest("Anna"), event) == "Anna 2"


def test_nickname_change_reassigns_the_name_in_each_event(guest, event):
    own_event = guest.create_event()

    guest.patch("/me", {"nickname": "Hanna"})

    assert (get_display_name(guest, event), get_display_name(guest, own_event)) == ("Hanna 2", "Hanna")


def test_change_of_case_does_not_collide_with_the_own_name(guest, event):
    guest.patch("/me", {"nickname": "GUSTAV"})

    assert get_display_name(guest, event) == "GUSTAV"


def test_unchanged_nickname_keeps_its_suffix(create_guest, event):
    first_anna, second_anna = create_guest("Anna"), create_guest("Anna")
    first_anna.leave_event(event)

    second_anna.patch("/me", {"nickname": "Anna"})

    assert get_display_name(second_anna, event) == "Anna 2"


def test_list_has_roles_and_photo_counts(host, event, author, task, photo):
    author.upload_photo(task)

    items = list_members(host, event)["items"]

    assert [(item["displayName"], item["role"], item["photoCount"]) for item in items] == [
        ("Anna", "guest", 1),
        ("Hanna", "host", 0),
    ]


def test_list_pages_by_name_ignoring_case(host, event, create_guest):
    for nickname in ("zoe", "ben", "Carla"):
        create_guest(nickname)

    first_page = list_members(host, event, limit=3)
    last_page = list_members(host, event, limit=3, cursor=first_page["nextCursor"])

    assert (get_display_names(first_page), get_display_names(last_page)) == (["ben", "Carla", "Hanna"], ["zoe"])


def test_former_member_loses_access(guest, event, end_membership):
    end_membership(guest)

    assert get_error(guest.get(f"/events/{event['id']}")) == (403, "access_denied")


def test_former_member_is_neither_listed_nor_counted(host, guest, event, end_membership):
    end_membership(guest)

    assert (get_display_names(list_members(host, event)), host.get_event(event)["memberCount"]) == (["Hanna"], 1)


def test_former_members_name_is_erased(guest, end_membership, database):
    end_membership(guest)

    with database.engine.connect() as connection:
        names = connection.execute(select(Membership.display_name, Membership.display_name_key)).all()
    assert sorted(names) == [("", ""), ("Hanna", "hanna")]


def test_former_members_photos_are_deleted(host, event, author, photo, storage, end_membership):
    end_membership(author)

    assert (host.list_photos(event), host.get_event(event)["photoCount"], storage.list_keys()) == ([], 0, [])


def test_former_members_ratings_are_deleted(guest, author, photo, end_membership):
    guest.rate_photo(photo, 1)

    end_membership(guest)

    assert author.get_photo(photo)["ratingCount"] == 0


def test_removed_guest_cannot_rejoin(host, guest, event):
    host.remove_member(event, guest)

    assert get_error(guest.send_join(event["joinCode"])) == (403, "removed_from_event")


def test_guest_who_left_can_rejoin(guest, event):
    guest.leave_event(event)

    assert guest.join_event(event)["displayName"] == "Gustav"


def test_host_cannot_leave(host, event):
    assert get_error(host.delete(f"/memberships/{event['membershipId']}")) == (409, "host_cannot_leave")


def test_removing_a_guest_twice_returns_404(host, guest, event):
    path = f"/memberships/{guest.get_membership_id(event)}"
    host.delete(path)

    assert get_error(host.delete(path)) == (404, "membership_not_found")
