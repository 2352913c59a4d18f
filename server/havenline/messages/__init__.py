"""Threads and messages between travellers and staff."""
