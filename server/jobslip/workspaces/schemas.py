from jobslip.field_types import CurrencyCode, EmailAddress, LongText, Name, ShortText
from jobslip.schemas import ApiModel


class CreateWorkspaceRequest(ApiModel):
    name: Name
    currency: CurrencyCode
    phone: ShortText | None = None
    email: EmailAddress | None = None
    address: LongText | None = None
