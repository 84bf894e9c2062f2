from django.dispatch import Signal

# Sent with `event` inside the transaction that creates it.
alarm_triggered = Signal()
