from typing import Any

from django.http import HttpResponseBase
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request

from core.public_reads import get_cached_response


class CachedListMixin(GenericAPIView):
    """The `list` action of a viewset, served from the cache of public reads.

    A cache hit skips authentication, permissions and throttles, and ignores the query string.
    Use it only for a list that is public and the same for every caller.
    """

    def list(self, request: Request, *args: Any, **kwargs: Any) -> HttpResponseBase:
        return get_cached_response(
            request, lambda: self.get_serializer(self.get_queryset(), many=True).data
        )
