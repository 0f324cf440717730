"""Joining, leaving and the guest list."""
