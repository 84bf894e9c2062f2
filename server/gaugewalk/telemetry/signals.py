from django.dispatch import Signal

# Sent once an outage, with `source` and the `notified_user_ids` who have already been told.
source_failed = Signal()
# Sent with `tag_ids` inside the transaction that archives them.
tags_archived = Signal()
