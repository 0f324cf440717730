#!/bin/sh
# Runs the Python of the server's virtual environment in server/, with the given arguments.
set -eu
cd "$(dirname "$0")/../server"

if [ ! -x .venv/bin/python ]; then
    echo "server/.venv does not exist. Install the server's packages first: poetry -C server install" >&2
    exit 1
fi
exec .venv/bin/python "$@"
