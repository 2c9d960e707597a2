"""Technical indicators and the entry conditions that compare them."""
