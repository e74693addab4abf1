"""The views behind the desk's buttons."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect
from django.utils.http import url_has_allowed_host_and_scheme

from desk.services import ActionRefusedError

ActionView = Callable[..., HttpResponse | None]


def create_action_view(action: ActionView) -> Callable[..., HttpResponse]:
    """Run `action` on POST only. Unless it returns a response, reply with its messages."""

    @wraps(action)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        if request.method != "POST":
            # Signing in again redirects here, to the button that met the ended session.
            return redirect("admin:index")
        try:
            response = action(request, **kwargs)
        except ActionRefusedError as error:
            messages.error(request, str(error))
            response = None
        return response or reply_with_messages(request)

    return handle_request


def reply_with_messages(request: HttpRequest) -> HttpResponse:
    """The page's script asks for JSON, and stays on the page. A plain form returns to it."""
    if request.get_preferred_type(["text/html", "application/json"]) == "application/json":
        items = [
            {"level": message.level_tag, "text": str(message)}
            for message in messages.get_messages(request)
        ]
        return JsonResponse({"messages": items})

    referrer = request.headers.get("Referer", "")
    if url_has_allowed_host_and_scheme(referrer, allowed_hosts=request.get_host()):
        return redirect(referrer)
    return redirect("admin:index")


def parse_revision(text: str | None) -> int:
    """A submission that the driver never changed has revision 0."""
    return int(text) if text and text.isascii() and text.isdigit() and len(text) < 10 else 0
