"""The other services that an employer has contracted."""
