from django.db import migrations

NUMBER_IN_ARRIVAL_ORDER = """
    UPDATE rescue_rescue SET number = ranked.number
    FROM (SELECT id, row_number() OVER (ORDER BY received_at) AS number FROM rescue_rescue) ranked
    WHERE rescue_rescue.id = ranked.id
"""


class Migration(migrations.Migration):
    dependencies = [("rescue", "0002_control_room")]

    operations = [
        migrations.RunSQL(NUMBER_IN_ARRIVAL_ORDER, migrations.RunSQL.noop),
    ]
