"""Shared positions and the log of who read them."""
