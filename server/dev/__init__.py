"""Development tooling. Nothing in the knipsfest package imports it."""
