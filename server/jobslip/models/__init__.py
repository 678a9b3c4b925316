"""Every table. Importing this package registers all of them on `Base.metadata`."""

from jobslip.models.applied_change import AppliedChange as AppliedChange
from jobslip.models.auth import AppleNonce as AppleNonce
from jobslip.models.auth import RefreshToken as RefreshToken
from jobslip.models.auth import SignInCode as SignInCode
from jobslip.models.base import Base as Base
from jobslip.models.invite import Invite as Invite
from jobslip.models.invite import OutboxMail as OutboxMail
from jobslip.models.invite import RateCounter as RateCounter
from jobslip.models.job import Customer as Customer
from jobslip.models.job import Job as Job
from jobslip.models.job import MaterialLine as MaterialLine
from jobslip.models.job import Note as Note
from jobslip.models.job import Photo as Photo
from jobslip.models.job import Task as Task
from jobslip.models.job import TimeEntry as TimeEntry
from jobslip.models.job import Trip as Trip
from jobslip.models.media import MediaFile as MediaFile
from jobslip.models.purchase import Purchase as Purchase
from jobslip.models.user import User as User
from jobslip.models.workspace import Label as Label
from jobslip.models.workspace import Member as Member
from jobslip.models.workspace import Status as Status
from jobslip.models.workspace import Vehicle as Vehicle
from jobslip.models.workspace import Workspace as Workspace
