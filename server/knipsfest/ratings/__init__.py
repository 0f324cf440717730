"""Ratings, the rating queue and winners."""
