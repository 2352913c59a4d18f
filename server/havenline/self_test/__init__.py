"""The test alert, with which a traveller checks the delivery path."""
