from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.orm import Session

from dev.demo.northside import seed_northside
from dev.demo.volt_repair import seed_volt_repair
from dev.demo.workspace import create_demo_user
from jobslip.media.storage import MediaStorage
from jobslip.models import User
from jobslip.settings import Settings


def seed_demo_data(settings: Settings) -> None:
    """Add the demo users and workspaces to a database without users, all or nothing."""
    storage = MediaStorage(settings.media_directory)
    with (
        create_engine(settings.database_url, poolclass=NullPool).begin() as connection,
        Session(connection, expire_on_commit=False) as session,
    ):
        if session.scalar(select(User.id).limit(1)):
            return
        seed_northside(session, storage)
        seed_volt_repair(session, storage)
        create_demo_user(session, "Sam Carter", "sam@newshop.example")
