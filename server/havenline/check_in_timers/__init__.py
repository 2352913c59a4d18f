"""Deadlines that raise an alert unless the traveller checks in."""
