"""The behaviour that both implementations share."""

import pytest

from knipsfest.storage import MissingFileError, StorageSettings, create_storage


@pytest.fixture(params=["directory", "s3"])
def photo_storage(request, tmp_path):
    if request.param == "s3":
        return create_storage(request.getfixturevalue("create_bucket")())
    return create_storage(StorageSettings(storage_directory=tmp_path / "photos"))


def test_written_file_is_read_back(photo_storage):
    photo_storage.write_files({"event/photo/medium.jpg": b"\xff\xd8content"})

    assert photo_storage.read_file("event/photo/medium.jpg") == b"\xff\xd8content"


def test_files_in_several_directories_are_written_in_one_call(photo_storage):
    data_by_key = {"event/a.jpg": b"a", "event/b.jpg": b"b", "other-event/c.jpg": b"c"}

    photo_storage.write_files(data_by_key)

    assert {key: photo_storage.read_file(key) for key in data_by_key} == data_by_key


def test_second_write_replaces_the_file(photo_storage):
    photo_storage.write_files({"event/a.jpg": b"first version"})

    photo_storage.write_files({"event/a.jpg": b"second"})

    assert photo_storage.read_file("event/a.jpg") == b"second"


def test_reading_an_unknown_key_raises_missing_file(photo_storage):
    with pytest.raises(MissingFileError):
        photo_storage.read_file("event/unknown.jpg")


def test_deleted_file_is_missing_even_if_an_earlier_key_was_unknown(photo_storage):
    photo_storage.write_files({"event/a.jpg": b"a"})

    photo_storage.delete_files(["event/unknown.jpg", "event/a.jpg"])

    with pytest.raises(MissingFileError):
        photo_storage.read_file("event/a.jpg")


@pytest.mark.parametrize("keys", [[], ["event/a.jpg"]])
def test_deleting_files_keeps_the_others(photo_storage, keys):
    photo_storage.write_files({"event/b.jpg": b"b"})

    photo_storage.delete_files(keys)

    assert photo_storage.read_file("event/b.jpg") == b"b"


def test_deleting_more_keys_than_one_s3_request_holds(photo_storage):
    photo_storage.write_files({"event/1000.jpg": b"last"})

    photo_storage.delete_files(f"event/{index}.jpg" for index in range(1001))

    with pytest.raises(MissingFileError):
        photo_storage.read_file("event/1000.jpg")


@pytest.mark.parametrize("prefix", ["event", "event/"])
def test_deleting_a_prefix_removes_nested_files(photo_storage, prefix):
    photo_storage.write_files({"event/photo/medium.jpg": b"a"})

    photo_storage.delete_prefix(prefix)

    with pytest.raises(MissingFileError):
        photo_storage.read_file("event/photo/medium.jpg")


def test_deleting_a_prefix_keeps_an_event_whose_id_starts_the_same(photo_storage):
    photo_storage.write_files({"event-2/a.jpg": b"a"})

    photo_storage.delete_prefix("event")

    assert photo_storage.read_file("event-2/a.jpg") == b"a"


@pytest.mark.parametrize("prefix", ["", "/", "."])
def test_deleting_the_whole_storage_is_refused(photo_storage, prefix):
    with pytest.raises(ValueError, match="storage key"):
        photo_storage.delete_prefix(prefix)


@pytest.mark.parametrize("key", ["../a.jpg", "event/../../a.jpg", "event//a.jpg"])
def test_key_outside_the_storage_is_refused(photo_storage, key):
    with pytest.raises(ValueError, match="storage key"):
        photo_storage.write_files({key: b"a"})
