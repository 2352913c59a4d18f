"""Officers and operators, and their API tokens."""
