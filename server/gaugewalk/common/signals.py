from django.dispatch import Signal

# Sent with `delivery` and its `message` before each attempt, so that a receiver can attach files.
email_sending = Signal()
