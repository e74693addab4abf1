from typing import Any

from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import Group, User
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from rest_framework.authtoken.models import Token

from feed.groups import FEED_GROUP_NAME


class Command(BaseCommand):
    help = "Create an API user that may publish the feed, and print its token."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="The API user's name. An existing user keeps its token.")
        parser.add_argument("--rotate", action="store_true", help="Revoke the existing token.")

    @transaction.atomic
    def handle(self, *args: Any, name: str, rotate: bool, **options: Any) -> None:
        if not User.objects.filter(username=name).exists():
            _validate_username(name)
        user, _ = User.objects.get_or_create(
            username=name, defaults={"password": make_password(None)}
        )
        if user.has_usable_password():
            raise CommandError(f"{name!r} is a sign-in account. Choose another name.")
        user.groups.add(Group.objects.get(name=FEED_GROUP_NAME))
        if rotate:
            Token.objects.filter(user=user).delete()
        token, _ = Token.objects.get_or_create(user=user)
        self.stdout.write(token.key)


def _validate_username(name: str) -> None:
    try:
        User._meta.get_field("username").clean(name, None)
    except ValidationError as error:
        raise CommandError(f"{name!r} is not a valid name. {error.messages[0]}") from error
