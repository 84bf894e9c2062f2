from django.dispatch import Signal

# Sent with `user_id` when the user's role or sessions change, so that open sockets authenticate again.
user_access_changed = Signal()
