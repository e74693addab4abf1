from config.settings.environment import env

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_OPERATOR_BODY_BYTES = 10 * 1024 * 1024
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_OPERATOR_BODY_BYTES

# Per device. Only new records count, so a retry is never refused.
# The report limit is high because a phone sends its whole offline queue at once.
MAX_REPORTS_PER_HOUR = env.int("MAX_REPORTS_PER_HOUR", default=300)
MAX_RESCUES_PER_HOUR = env.int("MAX_RESCUES_PER_HOUR", default=20)
# Room for several hundred drivers behind one mobile carrier's address.
MAX_REPORTS_PER_ADDRESS_PER_DAY = env.int("MAX_REPORTS_PER_ADDRESS_PER_DAY", default=1000)

REST_FRAMEWORK = {
    "COERCE_DECIMAL_TO_STRING": False,
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonParser"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.AllowAny"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Corsia API",
    "VERSION": "1.0.0",
    # 3.1 has prefixItems, which types a polyline's points as pairs.
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "CheckpointKind": "road.models.CheckpointKind",
        "Direction": "road.models.Direction",
        "EventDirection": "feed.records.events.EVENT_DIRECTIONS",
        "EventScope": "traffic.models.EventScope",
        "EventStatus": "traffic.models.EventStatus",
        "EventSubtype": "traffic.models.EventSubtype",
        "EventType": "traffic.models.EventType",
        "ForecastIcon": "weather.models.ForecastIcon",
        "Fuel": "road.models.Fuel",
        "ReportCategory": "reports.models.ReportCategory",
        "ReportStatus": "reports.models.ReportStatus",
        "RescueKind": "rescue.models.RescueKind",
        "RescueStatus": "rescue.models.RescueStatus",
        "SpeedState": "traffic.models.SpeedState",
        "Trend": "traffic.models.Trend",
    },
    "ENUM_SUFFIX": "",
    "GET_LIB_DOC_EXCLUDES": "core.schema.list_undocumented_classes",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.schema.add_error_responses",
    ],
    "SCHEMA_PATH_PREFIX": "/",
}
