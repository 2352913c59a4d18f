"""Unregistering a traveller and erasing their data."""
