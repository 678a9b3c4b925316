"""A plumbing firm on the Pro plan, with three people and five weeks of work."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo import drawings
from dev.demo.northside_data import CUSTOMERS, DELETED_JOB, DRAIN, HEATER, JOBS, PIPE, WorkType
from dev.demo.workspace import DemoJob, DemoWorkspace, create_demo_user, get_local_instant
from jobslip.auth.dependencies import Membership
from jobslip.media.storage import MediaStorage
from jobslip.workspaces.schemas import CreateWorkspaceRequest

PROFILE = CreateWorkspaceRequest(
    name="Northside Plumbing",
    currency="USD",
    phone="(503) 555-0100",
    email="office@northside.example",
    address="1200 Foundry Avenue, Portland, OR",
)
SIGNED_JOB_NUMBER = 10
FEATURED_JOB_NUMBER = 13
DRIVE_DURATION = timedelta(minutes=25)


@dataclass
class Technician:
    membership: Membership
    vehicle_id: str
    odometer: int


@dataclass(frozen=True)
class Visit:
    job_id: str
    technician: Technician
    days_ago: int
    hours: float


def seed_northside(session: Session, storage: MediaStorage) -> None:
    owner = create_demo_user(session, "Dana Whitfield", "dana@northside.example")
    workspace = DemoWorkspace(session, storage, owner, PROFILE)
    workspace.upgrade_to_pro()
    logo_url = workspace.upload_image(drawings.draw_logo())
    workspace.save_record(
        "workspace", {"logoUrl": logo_url, "signatureEnabled": True}, id=workspace.id
    )
    technicians = _add_technicians(workspace)

    visits: list[Visit] = []
    for number, (job, work_type) in enumerate(JOBS, start=1):
        technician = technicians[(number - 1) % len(technicians)]
        is_assigned = job.status_name != "Pending" or number % 3 != 2
        assignee_id = str(technician.membership.member_id) if is_assigned else None
        job_id = workspace.add_job(job, CUSTOMERS[job.customer_name], assigneeId=assignee_id)
        _add_tasks(workspace, job_id, job, work_type)
        if job.status_name != "Pending":
            _add_materials(workspace, job_id, job, work_type, technician)
            visits.append(Visit(job_id, technician, job.age_days - 1, work_type.hours))
        if job.status_name == "In Progress":
            visits.append(Visit(job_id, technician, 0 if number <= 14 else 1, 1.5))
        if number == SIGNED_JOB_NUMBER:
            _add_signature(workspace, job_id, get_local_instant(job.age_days - 1, 11.6))
        if number == FEATURED_JOB_NUMBER:
            _add_notes(workspace, job_id, technicians)
            visits.append(Visit(job_id, technicians[1], 1, 0.75))
    _add_visits(workspace, visits)

    job_id = workspace.add_job(DELETED_JOB, CUSTOMERS[DELETED_JOB.customer_name])
    workspace.save_record("job", {"deletedAt": datetime.now().astimezone().isoformat()}, id=job_id)


def _add_technicians(workspace: DemoWorkspace) -> list[Technician]:
    maya = workspace.add_member("Maya Ruiz", "maya@northside.example")
    jon = workspace.add_member("Jon Okafor", "jon@northside.example")
    technicians = []
    for membership, hourly_rate, vehicle_name, plate, odometer in (
        (maya, "55", "Transit van", "482 KLM", 48_210),
        (jon, "40", "Ram ProMaster", "917 TRD", 73_655),
        (workspace.owner, "75", "F-150 pickup", "205 NSP", 21_930),
    ):
        workspace.save_record("member", {"hourlyRate": hourly_rate}, id=membership.member_id)
        vehicle = {"name": vehicle_name, "plate": plate, "odometerUnit": "mi"}
        vehicle_id = workspace.save_record("vehicle", vehicle)
        technicians.append(Technician(membership, vehicle_id, odometer))
    return technicians


def _add_tasks(workspace: DemoWorkspace, job_id: str, job: DemoJob, work_type: WorkType) -> None:
    done_count = {"Pending": 0, "In Progress": 2}.get(job.status_name, len(work_type.tasks))
    for position, title in enumerate(work_type.tasks, start=1):
        task = {"title": title, "order": position * 1000, "done": position <= done_count}
        workspace.save_record("task", {"jobId": job_id, **task})


def _add_materials(
    workspace: DemoWorkspace, job_id: str, job: DemoJob, work_type: WorkType, technician: Technician
) -> None:
    """Add the material lines, and photos for the newer jobs."""
    records = [
        ("materialLine", {"name": name, "quantity": quantity, "unit": unit, "unitPrice": price})
        for name, quantity, unit, price in work_type.materials
    ]
    if job.age_days < 7:
        photos = {
            HEATER: (drawings.draw_water_heater, drawings.draw_valve, drawings.draw_gauge),
            PIPE: (drawings.draw_valve,),
            DRAIN: (drawings.draw_trap,),
        }.get(work_type, ())
        records += [("photo", {"remoteUrl": workspace.upload_image(draw())}) for draw in photos]
    for index, (entity, fields) in enumerate(records):
        workspace.save_record(
            entity,
            {"jobId": job_id, **fields},
            author=technician.membership,
            saved_at=get_local_instant(job.age_days - 1, 10 + index / 10),
        )


def _add_visits(workspace: DemoWorkspace, visits: list[Visit]) -> None:
    """Add a trip and a time entry per visit. One person's visits of a day follow each other."""
    next_hours: dict[tuple[str, int], float] = {}
    for index, visit in enumerate(sorted(visits, key=lambda visit: -visit.days_ago)):
        technician = visit.technician
        key = (technician.vehicle_id, visit.days_ago)
        hour = next_hours.get(key, 8.5)
        next_hours[key] = hour + visit.hours + 1
        duration = timedelta(hours=visit.hours)
        now = datetime.now().astimezone().replace(second=0, microsecond=0)
        start = min(get_local_instant(visit.days_ago, hour), now - duration)
        start_odometer = technician.odometer
        technician.odometer += 6 + index * 7 % 15

        common = {"jobId": visit.job_id, "memberId": str(technician.membership.member_id)}
        trip = {
            "vehicleId": technician.vehicle_id,
            "unit": "mi",
            "startOdometer": str(start_odometer),
            "endOdometer": str(technician.odometer),
            "startAt": (start - DRIVE_DURATION).isoformat(),
            "endAt": start.isoformat(),
        }
        time_entry = {
            "date": start.date().isoformat(),
            "start": start.isoformat(),
            "end": (start + duration).isoformat(),
            "note": "Follow-up visit" if visit.days_ago <= 1 else None,
        }
        for entity, fields in (("trip", trip), ("timeEntry", time_entry)):
            workspace.save_record(
                entity, common | fields, author=technician.membership, saved_at=start + duration
            )


def _add_signature(workspace: DemoWorkspace, job_id: str, signed_at: datetime) -> None:
    signature_url = workspace.upload_image(drawings.draw_signature())
    fields = {"signatureUrl": signature_url, "signedAt": signed_at.isoformat()}
    workspace.save_record("job", fields, id=job_id)


def _add_notes(workspace: DemoWorkspace, job_id: str, technicians: list[Technician]) -> None:
    pinned_note = "Heater is in the garage. Call Helen 30 minutes before arriving."
    workspace.save_record("job", {"notes": pinned_note}, id=job_id)
    texts = (
        "Old valve was scaled shut. Tank itself looks sound.",
        "Picked up the new valve from the supplier. It is in the Transit.",
        "Helen agreed to a new anode rod if the old one is worn.",
    )
    for index, (technician, text) in enumerate(zip(technicians, texts, strict=True)):
        workspace.save_record(
            "note",
            {"jobId": job_id, "text": text},
            author=technician.membership,
            saved_at=get_local_instant(3 - index, 11.2 + index),
        )
