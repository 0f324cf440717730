from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from knipsfest.storage import StorageSettings


@pytest.fixture(scope="package")
def s3_endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def create_bucket(s3_endpoint_url):
    """Returns a function that creates a bucket in `region` and returns settings that name a German region."""

    def create_bucket_in_region(region="eu-central-1"):
        bucket = f"photos-{uuid4().hex}"
        client = boto3.client(
            "s3", endpoint_url=s3_endpoint_url, region_name=region, aws_access_key_id="id", aws_secret_access_key="key"
        )
        location = {} if region == "us-east-1" else {"CreateBucketConfiguration": {"LocationConstraint": region}}
        client.create_bucket(Bucket=bucket, **location)
        return StorageSettings(
            s3_bucket=bucket,
            s3_endpoint_url=s3_endpoint_url,
            s3_region="eu-central-1",
            s3_access_key_id="id",
            s3_secret_access_key="key",
        )

    return create_bucket_in_region
