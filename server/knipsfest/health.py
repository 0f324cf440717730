from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from knipsfest.context import get_context
from knipsfest.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_process() -> Health:
    """Answer without a database query."""
    return Health(status="ok")


@blueprint.get("/health/database")
@blueprint.output(Health)
def check_database() -> Health:
    """Answer if PostgreSQL does."""
    with get_context().database.autocommit_engine.connect() as connection:
        connection.execute(select(1))
    return Health(status="ok")
