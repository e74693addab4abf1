from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("rescue", "0003_existing_rows")]

    operations = [
        migrations.AddField(
            model_name="rescue",
            name="details_version",
            field=models.PositiveIntegerField(default=0),
        ),
    ]
