"""A PostgreSQL cluster in a temporary directory, which a test may crash. It listens only on a socket there."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "postgres" if os.geteuid() == 0 else None


class ScratchCluster:
    def __init__(self, directory):
        self.directory = directory
        self.database_url = f"postgresql://crewpin@/postgres?host={directory}&port=5432"
        self._binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())

    def initialize(self):
        self._run_program("initdb", "--username=crewpin", "--auth=trust", "--encoding=UTF8", "--no-sync")

    def start(self):
        options = f"-c listen_addresses='' -c unix_socket_directories={self.directory} -c port=5432"
        self._run_program("pg_ctl", "start", "--log=postgresql.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name, *arguments):
        command = [self._binary_directory / name, f"--pgdata={self.directory / 'data'}", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_OWNER, stdout=subprocess.DEVNULL, check=True)


@contextmanager
def run_scratch_cluster():
    with tempfile.TemporaryDirectory(prefix="crewpin-faults-") as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        cluster = ScratchCluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
