from pydantic import HttpUrl
from pydantic_settings import BaseSettings


class PageSettings(BaseSettings):
    """The operator's details and the store links. Lines of `operator_address` are separated by commas."""

    operator_name: str = ""
    operator_address: str = ""
    operator_email: str = ""
    operator_phone: str = ""
    operator_details: str = ""
    hosting_provider: str = ""
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    def require_operator(self) -> None:
        """Raise `ValueError` unless the details that the imprint and the privacy notice need are set."""
        required_names = ["operator_name", "operator_address", "operator_email", "hosting_provider"]
        missing_names = [name.upper() for name in required_names if not getattr(self, name)]
        if missing_names:
            raise ValueError(f"the legal pages require {', '.join(missing_names)}")
