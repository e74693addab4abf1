import pytest

from core.tables import TableError, read_table


def read_cells(content):
    return [row.cells for row in read_table(content, required=["id"], optional=["siteName"])]


@pytest.mark.parametrize(
    "text",
    [
        "id,siteName\n7,Città\n",
        "id;siteName\r\n7;Città\r\n",
        "id\tsiteName\r7\tCittà\r",
        "Extract of 2030-05-17\n\nid|siteName\n7|Città",
        'Notes;Site name;ID\n;;\n"a;b"; Città ;7;\n\n',
    ],
    ids=["commas", "semicolons", "tabs", "title", "spreadsheet"],
)
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_the_same_cells(text, encoding):
    content = text.encode(encoding)

    rows = read_table(content, required=["id", "siteName"])

    assert [row.cells for row in rows] == [{"id": "7", "siteName": "Città"}]


def test_empty_cell_is_absent():
    assert read_cells(b"id,siteName\n7,") == [{"id": "7"}]


def test_line_number_counts_titles_and_empty_rows():
    [row] = read_table(b"Title\nid\n\n7", required=["id"])

    assert row.line_number == 4


@pytest.mark.parametrize(
    ("content", "pattern"),
    [
        (b"", "Missing: id"),
        (b"code,siteName\n7,A", "Missing: id"),
        (b"id,ID\n7,8", "line 1 has the column id more than once"),
        (b"id,siteName\n7,5,A", "line 2 has more cells than the header's 2"),
        (b'id,siteName\n7,"A\n8,B', "line 3 is not valid CSV"),
        (b"\x1f\x8b\x08\x81\x8d", "Expected a text file"),
    ],
)
def test_refuses_an_invalid_table(content, pattern):
    with pytest.raises(TableError, match=pattern):
        read_cells(content)
