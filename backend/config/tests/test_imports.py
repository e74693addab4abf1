import subprocess

from config.tests.processes import BACKEND_DIRECTORY, create_environment


def test_apps_have_no_import_cycle():
    """The layers are in pyproject.toml."""
    result = subprocess.run(
        ["lint-imports", "--no-cache"],
        cwd=BACKEND_DIRECTORY,
        env=create_environment(),
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout
