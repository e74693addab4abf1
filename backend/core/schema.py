from typing import Any

from drf_spectacular.plumbing import get_lib_doc_excludes

from core.serializers import CamelCaseModelSerializer, ReadOnlyModelSerializer
from core.viewsets import CachedListMixin

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "detail": {"type": "string"},
        "fields": {
            "description": "Validation messages by field name.",
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["detail", "fields"],
}

ERROR_DESCRIPTIONS = {
    "4XX": "The request was refused.",
    "503": "The server cannot handle the request now. Retry later.",
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """drf-spectacular postprocessing hook: document the replies of `handle_api_exception`."""
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    operations = [operation for path in result["paths"].values() for operation in path.values()]
    for operation in operations:
        for status, description in ERROR_DESCRIPTIONS.items():
            content = {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}}
            operation["responses"].setdefault(
                status, {"description": description, "content": content}
            )
    return result


def list_undocumented_classes() -> list[type]:
    """drf-spectacular hook: the base classes whose docstrings do not describe their subclasses."""
    base_classes = [CachedListMixin, CamelCaseModelSerializer, ReadOnlyModelSerializer]
    return [*get_lib_doc_excludes(), *base_classes]
