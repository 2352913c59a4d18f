"""Havenline's API server and background worker."""
