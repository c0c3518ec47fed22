"""Todoku's server."""

import os

__version__ = "1.0.0"

# ONNX Runtime, which runs the OCR models, sends usage events to Microsoft unless this variable is
# set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
