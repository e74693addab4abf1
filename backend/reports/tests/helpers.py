from reports.tests.factories import create_report_body, create_upload


def post_report(client, **overrides):
    return client.post("/reports", create_report_body(**overrides))


def post_photos(client, *contents):
    return post_report(client, photos=[create_upload(content) for content in contents])
