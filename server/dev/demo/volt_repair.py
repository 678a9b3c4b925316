"""A repair shop on the free plan, at its limit of 10 jobs. All customers are invented."""
# ruff: noqa: E501

from sqlalchemy.orm import Session

from dev.demo.workspace import DemoCustomer, DemoJob, DemoWorkspace, create_demo_user
from jobslip.media.storage import MediaStorage
from jobslip.workspaces.schemas import CreateWorkspaceRequest

PROFILE = CreateWorkspaceRequest(
    name="Volt Repair",
    currency="USD",
    phone="(512) 555-0140",
    email="hello@voltrepair.example",
    address="88 Congress Street, Austin, TX",
)

# Each job with its tracking number.
# fmt: off
JOBS = (
    (DemoJob("Marcus Lee", "Invoiced", "ThinkPad X1", "Does not charge.", 20, -15), "1Z84W2E90341207765"),
    (DemoJob("Anna Kowalski", "Invoiced", "iPhone 14", "Cracked screen.", 16, -14), None),
    (DemoJob("Dev Patel", "Done", "PlayStation 5", "No picture over HDMI.", 11, -5), "9400110200881234567810"),
    (DemoJob("Chloé Martin", "Done", "Espresso machine", "Trips the breaker when heating.", 9, -2), None),
    (DemoJob("Owen Fraser", "In Progress", "E-bike battery", "Cuts out under load.", 7, -1), None),
    (DemoJob("Yuki Tanaka", "In Progress", "Marantz receiver", "Left channel crackles.", 5, 2), "1Z84W2E90398114420"),
    (DemoJob("Rosa Delgado", "Pending", "MacBook Air", "Tea spilled on the keyboard.", 3, 0), None),
    (DemoJob("Ian Murphy", "Pending", "Nintendo Switch", "Left stick drifts.", 2, 4), "774899172137"),
    (DemoJob("Fatima Noor", "Pending", "Galaxy Tab S8", "Battery is swollen.", 1, 6), None),
    (DemoJob("Carl Jensen", "Pending", "Turntable", "Runs slow at 33 rpm.", 0), None),
)
# fmt: on


def seed_volt_repair(session: Session, storage: MediaStorage) -> None:
    owner = create_demo_user(session, "Priya Nair", "priya@voltrepair.example")
    workspace = DemoWorkspace(session, storage, owner, PROFILE)
    workspace.save_record("workspace", {"trackingEnabled": True}, id=workspace.id)
    workspace.save_record("member", {"hourlyRate": "60"}, id=workspace.owner.member_id)
    for index, (job, tracking_number) in enumerate(JOBS):
        customer = DemoCustomer(phone=f"(512) 555-01{50 + index * 3}")
        workspace.add_job(job, customer, trackingNumber=tracking_number)
