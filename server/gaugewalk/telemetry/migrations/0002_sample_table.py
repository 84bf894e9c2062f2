from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("telemetry", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql="""
                CREATE TABLE telemetry_sample (
                    tag_id uuid NOT NULL,
                    ts timestamptz NOT NULL,
                    number_value double precision,
                    text_value text,
                    quality text NOT NULL,
                    PRIMARY KEY (tag_id, ts)
                ) PARTITION BY RANGE (ts)
            """,
            reverse_sql="DROP TABLE telemetry_sample",
        )
    ]
