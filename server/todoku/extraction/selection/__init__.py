"""Text lines and their layout to a deadline, an amount, installments, an issuer and confidence."""
