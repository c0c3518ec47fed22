"""The commands of `python -m todoku`.

A command imports its heavy libraries when it runs, so that the API never loads the OCR runtime and
`extract` never loads Celery or boto3.
"""
