"""Runs a module with the clock shifted by CLOCK_OFFSET_MS, so that tests pass on any date.

Usage: python -m dev.backend.shifted_clock MODULE [ARGUMENT...]
"""

import os
import runpy
import sys
import time

import time_machine


def main() -> None:
    offset_seconds = int(os.environ["CLOCK_OFFSET_MS"]) / 1000
    sys.argv = sys.argv[1:]
    with time_machine.travel(time.time() + offset_seconds, tick=True):
        time.time()  # The shifted clock starts ticking at its first reading.
        runpy.run_module(sys.argv[0], run_name="__main__", alter_sys=True)


if __name__ == "__main__":
    main()
