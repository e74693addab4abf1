from django.dispatch import Signal

# Sent inside the transaction, after the desk or an import has changed checkpoints or segments.
road_changed = Signal()
