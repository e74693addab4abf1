"""Settings by topic. The defaults are production-safe; docs/settings.md lists the variables."""

from config.settings.api import *
from config.settings.application import *
from config.settings.database import *
from config.settings.desk import *
from config.settings.downloads import *
from config.settings.feed import *
from config.settings.logging import *
from config.settings.mail import *
from config.settings.redis import *
from config.settings.security import *
from config.settings.storage import *
from config.settings.tasks import *
