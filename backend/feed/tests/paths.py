PUBLIC_PATHS = [
    "/feed/version",
    "/static",
    "/events",
    "/events/planned",
    "/traveltimes",
    "/forecasts",
    "/cameras",
]

EVENTS_PATH = "/desk/traffic/trafficevent/"
CHECKPOINTS_PATH = "/desk/road/checkpoint/"
FUEL_PRICES_PATH = "/desk/road/fuelprice/"
FORECASTS_PATH = "/desk/weather/forecast/"
CAMERAS_PATH = "/desk/cameras/camera/"
FEED_SECTIONS_PATH = "/desk/feed/feedsection/"

DESK_LIST_PATHS = [
    EVENTS_PATH,
    CHECKPOINTS_PATH,
    FUEL_PRICES_PATH,
    FORECASTS_PATH,
    CAMERAS_PATH,
    FEED_SECTIONS_PATH,
]
