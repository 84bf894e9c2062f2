from django.dispatch import Signal

# Sent once with `work_order`, inside the transaction that completes it. Not sent for a training run.
work_order_completed = Signal()
