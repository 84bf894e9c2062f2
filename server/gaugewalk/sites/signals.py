from django.dispatch import Signal

# Sent with `device` inside the transaction that archives it.
device_archived = Signal()
# Sent with `site` and `factor` inside the transaction that changes a plan's scale. A receiver multiplies
# the x and y that it stores on that site by `factor`, which keeps them on the same spot of the drawing.
site_rescaled = Signal()
# Sent with `site` inside the transaction that archives it.
site_archived = Signal()
