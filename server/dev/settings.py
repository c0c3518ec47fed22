from pathlib import Path

from sqlalchemy import make_url

from todoku.settings import BrokerSettings, DatabaseUrl, ExtractorSettings


class DevSettings(BrokerSettings, ExtractorSettings):
    # PostgreSQL's local socket, as the operating system's user.
    database_url: DatabaseUrl = "postgresql:///todoku_dev"
    dev_data_directory: Path = Path(__file__).parents[1] / ".dev-data"

    @property
    def storage_directory(self) -> Path:
        return self.dev_data_directory / str(make_url(self.database_url).database)
