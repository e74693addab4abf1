from django.contrib.admin import apps


class DeskAdminConfig(apps.AdminConfig):
    default_site = "config.admin.DeskAdminSite"
