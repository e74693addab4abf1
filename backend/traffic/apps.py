from typing import Any

from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _

from road.signals import road_changed


class TrafficConfig(AppConfig):
    name = "traffic"
    verbose_name = _("Traffic")

    def ready(self) -> None:
        road_changed.connect(_broadcast_road_change)


def _broadcast_road_change(**kwargs: Any) -> None:
    # Models cannot be imported until the app registry has loaded this module.
    from traffic.broadcasts import broadcast_changes

    broadcast_changes()
