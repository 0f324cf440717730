import errno
import os
from unittest.mock import Mock

import pytest
from pydantic import ValidationError

from knipsfest.storage import DirectoryStorage, StorageError, StorageSettings, create_storage
from knipsfest.storage.s3 import S3Storage


def test_storage_has_no_default_location(monkeypatch):
    monkeypatch.delenv("STORAGE_DIRECTORY", raising=False)

    with pytest.raises(StorageError, match="STORAGE_DIRECTORY or S3_BUCKET"):
        create_storage(StorageSettings())


def test_bucket_requires_an_endpoint_a_region_and_credentials():
    with pytest.raises(ValidationError, match="S3_ENDPOINT_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY"):
        StorageSettings(s3_bucket="photos")


@pytest.mark.parametrize("region", ["eu-west-1", "us-east-1"])
def test_bucket_that_reports_a_region_outside_germany_is_refused(create_bucket, region):
    with pytest.raises(StorageError, match=f"is in region {region}"):
        create_storage(create_bucket(region))


def test_operator_can_allow_another_region(create_bucket):
    settings = create_bucket("eu-west-1").model_copy(update={"s3_allowed_regions": {"eu-west-1"}})

    assert isinstance(create_storage(settings), S3Storage)


def test_unknown_bucket_is_refused_at_startup(create_bucket):
    settings = create_bucket().model_copy(update={"s3_bucket": "unknown-bucket"})

    with pytest.raises(StorageError, match="unknown-bucket"):
        create_storage(settings)


def test_refused_s3_write_raises_storage_error(create_bucket):
    photo_storage = S3Storage(create_bucket().model_copy(update={"s3_bucket": "unknown-bucket"}))

    with pytest.raises(StorageError, match="cannot write"):
        photo_storage.write_files({"event/a.jpg": b"a"})


def test_write_to_a_full_disk_leaves_only_the_previous_file(tmp_path, monkeypatch):
    photo_storage = DirectoryStorage(tmp_path)
    photo_storage.write_files({"event/a.jpg": b"previous"})
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left on device")))

    with pytest.raises(StorageError, match="No space left"):
        photo_storage.write_files({"event/a.jpg": b"next"})

    assert [path.read_bytes() for path in (tmp_path / "event").iterdir()] == [b"previous"]


def test_write_fails_when_the_root_directory_has_disappeared(tmp_path):
    photo_storage = DirectoryStorage(tmp_path / "volume")
    (tmp_path / "volume").rmdir()

    with pytest.raises(StorageError, match="cannot write"):
        photo_storage.write_files({"event/a.jpg": b"a"})


@pytest.mark.parametrize(
    ("method_name", "argument"),
    [("read_file", "event/a.jpg"), ("delete_files", ["event/a.jpg"]), ("delete_prefix", "event")],
)
def test_unmounted_volume_is_an_outage_and_not_a_missing_file(tmp_path, method_name, argument):
    photo_storage = DirectoryStorage(tmp_path / "volume")
    photo_storage.write_files({"event/a.jpg": b"a"})
    (tmp_path / "volume").rename(tmp_path / "unmounted")

    with pytest.raises(StorageError, match=r"storage directory .* does not exist"):
        getattr(photo_storage, method_name)(argument)
