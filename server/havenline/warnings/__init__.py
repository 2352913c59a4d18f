"""Warnings that staff send to travellers, a country or an area."""
