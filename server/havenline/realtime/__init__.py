"""WebSocket delivery of database changes."""
