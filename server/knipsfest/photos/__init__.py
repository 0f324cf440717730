"""Uploads, the gallery and signed media."""
