"""Client companies and the services they offer their travellers."""
