"""Limits reports by network address, because a client can invent device ids."""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from reports.models import AddressUsage

RATE_LIMIT_WINDOW = timedelta(days=1)
RETRY_AFTER_SECONDS = 600
# One subscriber controls a whole network of this size.
IPV6_PREFIX_LENGTH = 64


def record_address_usage(address: str) -> None:
    """Record one report, or raise Throttled if `address` has reached its daily limit."""
    digest = salted_hmac("report-address", get_network(address), algorithm="sha256").hexdigest()
    window_start = timezone.now() - RATE_LIMIT_WINDOW
    usage = AddressUsage.objects.filter(address_digest=digest, created_at__gt=window_start)
    limit = settings.MAX_REPORTS_PER_ADDRESS_PER_DAY
    if usage.count() >= limit:
        raise Throttled(
            RETRY_AFTER_SECONDS, f"This network address has reached its limit of {limit} per day."
        )
    AddressUsage.objects.create(address_digest=digest)


def get_network(address: str) -> str:
    try:
        parsed_address = ip_address(address)
    except ValueError:
        # A Unix socket has no address.
        return address
    if not isinstance(parsed_address, IPv6Address):
        return address
    if parsed_address.ipv4_mapped:
        return str(parsed_address.ipv4_mapped)
    return str(ip_network((parsed_address, IPV6_PREFIX_LENGTH), strict=False))
