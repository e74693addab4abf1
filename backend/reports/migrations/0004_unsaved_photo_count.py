from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("reports", "0003_existing_rows"),
    ]

    operations = [
        migrations.AddField(
            model_name="report",
            name="unsaved_photo_count",
            field=models.PositiveSmallIntegerField(default=0),
        ),
    ]
