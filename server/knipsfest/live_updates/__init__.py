"""Tells connected members what changed, by id only. The app then refetches over HTTP."""

from knipsfest.live_updates.notifications import Change
from knipsfest.live_updates.publisher import LiveUpdates, PostgresLiveUpdates

__all__ = ["Change", "LiveUpdates", "PostgresLiveUpdates"]
