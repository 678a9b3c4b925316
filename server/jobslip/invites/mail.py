# Users' text stays out of the headers: it appears only in the plain-text body.
SUBJECT = "You're invited to join your team on Jobslip"
BODY_TEMPLATE = """\
Hello {invitee_name},

{owner_name} has invited you to join {workspace_name} on Jobslip.

1. Install Jobslip on your phone.
2. Sign in with Apple or Google.
3. Accept the invite. If you don't see it, tap "Join with a code" and enter:

   {code}

The code works once, for the next {lifetime_days} days. If you weren't expecting
this invite, you can ignore it.
"""
