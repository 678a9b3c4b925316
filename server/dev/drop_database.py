"""Drops the database that `DATABASE_URL` names: `python -m dev.drop_database`."""

from dev.app import DevSettings
from dev.databases import drop_database

if __name__ == "__main__":
    drop_database(DevSettings().database_url)
