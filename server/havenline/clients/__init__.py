"""Client companies and their feature flags."""
