"""The Knipsfest server."""
