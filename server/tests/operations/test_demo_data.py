from collections import Counter

from sqlalchemy import select

from dev.demo.seed import seed_demo_data
from jobslip.models import Job, Workspace


def test_demo_data_is_added_once(settings, session):
    seed_demo_data(settings)
    seed_demo_data(settings)

    names = session.scalars(select(Workspace.name).join(Job).where(Job.deleted_at.is_(None)))
    assert Counter(names) == {"Northside Plumbing": 25, "Volt Repair": 10}
