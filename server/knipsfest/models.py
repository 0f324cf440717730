"""Imports every model, so that `Base.metadata` describes the whole schema."""

import knipsfest.events.models
import knipsfest.jobs.models
import knipsfest.memberships.models
import knipsfest.moderation.models
import knipsfest.photos.models
import knipsfest.ratings.models
import knipsfest.tasks.models
import knipsfest.users.models  # noqa: F401  # Imported, like the others, to register its tables.
from knipsfest.database import Base

metadata = Base.metadata
