"""Country risk assessments and official travel advice."""
