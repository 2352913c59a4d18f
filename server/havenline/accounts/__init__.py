"""Traveller accounts: invitations, sign-in, sessions and profiles."""
