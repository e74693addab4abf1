"""Prepare, fill or drop the database in DATABASE_URL. Run with backend/ on PYTHONPATH."""

import argparse
import os
import sys
from pathlib import Path

import django
import psycopg
import redis
from django.core.management import CommandError, call_command
from psycopg import conninfo, sql

CONNECT_TIMEOUT_SECONDS = 5
FEED_USERNAME = "feed-simulator"


def get_database_name() -> str:
    return str(conninfo.conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"])


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(
            os.environ["DATABASE_URL"],
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL ({cause}).")


def check_redis() -> None:
    try:
        redis.from_url(os.environ["REDIS_URL"], socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL ({error}).")


def create_database_if_missing() -> None:
    name = get_database_name()
    with connect_to_postgresql() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(f"The PostgreSQL role may not create database {name!r}. Grant it CREATEDB.")


def drop_database() -> None:
    name = sql.Identifier(get_database_name())
    with connect_to_postgresql() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_test_accounts() -> None:
    # Models can be imported only after django.setup().
    from django.contrib.auth.models import Group, User
    from rest_framework.authtoken.models import Token

    desk_user, _ = User.objects.update_or_create(
        username=os.environ["DEV_DESK_USERNAME"], defaults={"is_staff": True}
    )
    # Setting an unchanged password would end the desk's open sessions.
    if not desk_user.check_password(os.environ["DEV_DESK_PASSWORD"]):
        desk_user.set_password(os.environ["DEV_DESK_PASSWORD"])
        desk_user.save()
    desk_user.groups.add(Group.objects.get(name="Operator desk"))

    feed_user, _ = User.objects.get_or_create(username=FEED_USERNAME)
    feed_user.groups.add(Group.objects.get(name="Operator feed"))
    Token.objects.filter(user=feed_user).delete()
    Token.objects.create(user=feed_user, key=os.environ["DEV_OPERATOR_TOKEN"])


def clear_simulated_traffic() -> None:
    """The previous run's events may lie on another road, which would block the import."""
    from feed.models import FeedSource
    from feed.source_names import DATEX_REPLAY_SOURCE_NAME
    from feed.sources import remove_source
    from traffic.models import SensorReading, TravelTime
    from traffic.tasks import expire_queues

    for source in FeedSource.objects.filter(name__in=[FEED_USERNAME, DATEX_REPLAY_SOURCE_NAME]):
        remove_source(source)
    SensorReading.objects.all().delete()
    TravelTime.objects.filter(is_derived=True).delete()
    expire_queues()


def prepare_database(road_file: Path) -> None:
    check_redis()
    create_database_if_missing()
    django.setup()
    call_command("migrate", verbosity=0)
    clear_simulated_traffic()
    try:
        call_command("import_road", road_file)
    except CommandError as error:
        sys.exit(f"Cannot import ROAD_FILE. {error}\nOr use a new DATABASE_URL.")
    create_test_accounts()


def add_demo_history() -> None:
    django.setup()
    from demo_history import import_demo_history

    import_demo_history()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("prepare").add_argument("road_file", type=Path)
    commands.add_parser("demo-history")
    commands.add_parser("drop")
    arguments = parser.parse_args()
    if arguments.command == "prepare":
        prepare_database(arguments.road_file)
    elif arguments.command == "demo-history":
        add_demo_history()
    else:
        drop_database()


if __name__ == "__main__":
    main()
