"""Hospitals, company places and security areas."""
