import os
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY, build_environment


def test_production_entry_point_has_the_db_command(app, config):
    command = [sys.executable, "-m", "flask", "--app=crewpin.wsgi", "db", "current"]

    output = subprocess.check_output(
        command, cwd=SERVER_DIRECTORY, env=os.environ | build_environment(config), text=True
    )

    assert "(head)" in output
