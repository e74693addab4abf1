from core.input_errors import InputError, format_input_errors


def test_errors_that_differ_only_in_their_values_make_one_line():
    errors = [InputError(f"line {number}", f"No id 'a{number}'.") for number in range(1, 2001)]

    assert format_input_errors(errors) == [
        "line 1: No id 'a1'. Likewise 1999 more: line 2, line 3, line 4, …"
    ]


def test_each_kind_of_error_has_its_own_line():
    errors = [InputError("line 1", "No id."), InputError("line 2", "No name.")]

    assert format_input_errors(errors) == ["line 1: No id.", "line 2: No name."]
