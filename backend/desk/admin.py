"""Django's pages for accounts, with the desk's safeguards."""

from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group, User

from core.admin import DeskAdmin

admin.site.unregister([Group, User])


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin, DeskAdmin):
    pass


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, DeskAdmin):
    pass
