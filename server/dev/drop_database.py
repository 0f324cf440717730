"""Drops the database that DATABASE_URL names: `python -m dev.drop_database`."""

import os

from dev.databases import drop_database


def main() -> None:
    # No default, so that a test script that lacks the variable cannot drop the development database.
    database_url = os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit("Set DATABASE_URL to the address of the database to drop.")
    drop_database(database_url)


if __name__ == "__main__":
    main()
