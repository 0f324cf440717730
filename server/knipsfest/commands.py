"""The operator's `flask` commands."""

from uuid import UUID

import click
from flask import Blueprint

from knipsfest.context import get_context
from knipsfest.errors import ApiError
from knipsfest.photos.service import delete_photo_as_operator
from knipsfest.users.service import delete_user

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("remove-photo")
@click.argument("photo_id", type=click.UUID)
def remove_photo(photo_id: UUID) -> None:
    """Remove a photo with its files and ratings."""
    try:
        delete_photo_as_operator(get_context(), photo_id)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Removed photo {photo_id}.")


@blueprint.cli.command("remove-user")
@click.argument("user_id", type=click.UUID)
@click.confirmation_option(prompt="Delete this user with their photos, their ratings and every event they host?")
def remove_user(user_id: UUID) -> None:
    """Delete a user with their photos, their ratings and the events they host."""
    try:
        delete_user(get_context(), user_id)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Removed user {user_id}.")
