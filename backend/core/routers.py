from rest_framework.routers import SimpleRouter


class ApiRouter(SimpleRouter):
    """Routes without a trailing slash. A viewset's `lookup_value_converter` types its id."""

    def __init__(self) -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)
