from django.dispatch import Signal

# Sent with `device` inside the transaction that archives it.
device_archived = Signal()
