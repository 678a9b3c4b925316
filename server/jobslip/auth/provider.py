from enum import StrEnum


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
