from django.contrib.admin import apps


class DeskAdminConfig(apps.AdminConfig):
    default_site = "control_room.site.DeskAdminSite"
