"""Scheduled work. Each job queries the rows that are due, so a late or repeated run is harmless."""
