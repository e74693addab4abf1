from datetime import timedelta

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]

AXES_COOLOFF_TIME = timedelta(minutes=15)
# desk/admin.py has the pages.
AXES_ENABLE_ADMIN = False
AXES_FAILURE_LIMIT = 5
# By pair: a lockout by address alone would shut out a control room that shares one address.
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_LOCKOUT_TEMPLATE = "desk/lockout.html"
AXES_RESET_ON_SUCCESS = True

# Days after closing until a submission's personal data is erased. None disables retention.
RETENTION_DAYS = env.int("RETENTION_DAYS", default=None)
if RETENTION_DAYS is not None and RETENTION_DAYS < 1:
    raise ImproperlyConfigured("RETENTION_DAYS must be at least 1. Unset it to keep everything.")

DESK_MAIL_LANGUAGE = env.str("DESK_MAIL_LANGUAGE", default="en-gb")
