"""The production entry point."""

import os
import sys

from crewpin.app import create_app
from crewpin.config import ConfigError, load_config
from crewpin.core.dependencies import Dependencies, read_system_clock

try:
    config = load_config(os.environ)
except ConfigError as error:
    sys.exit(str(error))

app = create_app(config, Dependencies(clock=read_system_clock))
