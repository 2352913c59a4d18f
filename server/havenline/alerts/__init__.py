"""Emergency alerts: state transitions, staff notices and escalation."""
