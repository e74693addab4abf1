import django.db.models.deletion
from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

UNKNOWN_SOURCE_NAME = "Unknown source"


def create_unknown_source(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    if apps.get_model("feed", "FeedSection").objects.exists():
        apps.get_model("feed", "FeedSource").objects.create(name=UNKNOWN_SOURCE_NAME)


class Migration(migrations.Migration):
    dependencies = [("feed", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="FeedSource",
            fields=[
                (
                    "name",
                    models.CharField(
                        max_length=200, primary_key=True, serialize=False, verbose_name="name"
                    ),
                ),
                (
                    "pull_error",
                    models.TextField(
                        blank=True, help_text="Why the latest pull failed, if it did."
                    ),
                ),
                (
                    "migrated_at",
                    models.DateTimeField(
                        help_text="Set if the source existed before records had owners.", null=True
                    ),
                ),
            ],
            options={"ordering": ["name"]},
        ),
        migrations.RunPython(create_unknown_source, migrations.RunPython.noop),
        migrations.AlterField(
            model_name="feedsection",
            name="name",
            field=models.CharField(max_length=20, verbose_name="section"),
        ),
        migrations.AddField(
            model_name="feedsection",
            name="id",
            field=models.BigAutoField(
                auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
            ),
        ),
        migrations.AddField(
            model_name="feedsection",
            name="source",
            field=models.ForeignKey(
                default=UNKNOWN_SOURCE_NAME,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="sections",
                to="feed.feedsource",
                verbose_name="source",
            ),
            preserve_default=False,
        ),
    ]
