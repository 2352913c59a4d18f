"""Development entry point, sample data and test logins. Not part of the wheel."""
