from pathlib import Path

from sqlalchemy import make_url

from todoku.settings import BrokerSettings, DatabaseUrl, ExtractorSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
GUIDES_DIRECTORY = SERVER_DIRECTORY / "guides"


class DevSettings(BrokerSettings, ExtractorSettings):
    # PostgreSQL's local socket, as the operating system's user.
    database_url: DatabaseUrl = "postgresql:///todoku_dev"
    dev_data_directory: Path = SERVER_DIRECTORY / ".dev-data"

    @property
    def storage_directory(self) -> Path:
        return self.dev_data_directory / str(make_url(self.database_url).database)
