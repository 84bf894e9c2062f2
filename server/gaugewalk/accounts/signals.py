from django.dispatch import Signal

# Sent with `user_id` when the user's role or sessions change, so that open sockets authenticate again.
user_access_changed = Signal()

# Sent with `user` inside the transaction that deactivates them, also when they delete their account.
user_deactivated = Signal()

# Sent with `user` inside the transaction that deletes their account; receivers erase personal data.
account_deleted = Signal()
