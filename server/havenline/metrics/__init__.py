"""Prometheus metrics for staff."""
