"""Travellers' trips."""
