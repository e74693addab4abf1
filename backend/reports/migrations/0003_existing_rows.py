from django.db import migrations

NUMBER_IN_ARRIVAL_ORDER = """
    UPDATE reports_report SET number = ranked.number
    FROM (SELECT id, row_number() OVER (ORDER BY received_at) AS number FROM reports_report) ranked
    WHERE reports_report.id = ranked.id
"""
ERASE_TEXT = "UPDATE reports_report SET text = '' WHERE erased_at IS NOT NULL"


class Migration(migrations.Migration):
    dependencies = [("reports", "0002_control_room")]

    operations = [
        migrations.RunSQL(NUMBER_IN_ARRIVAL_ORDER, migrations.RunSQL.noop),
        migrations.RunSQL(ERASE_TEXT, migrations.RunSQL.noop),
    ]
