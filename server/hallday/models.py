"""Imports every model, so that `Base.metadata` describes the whole schema."""

import hallday.assignments.models
import hallday.attachments.models
import hallday.auth.models
import hallday.balances.models
import hallday.blocks.models
import hallday.bookings.models
import hallday.calendar_feeds.models
import hallday.event_types.models
import hallday.history.models
import hallday.invites.models
import hallday.members.models
import hallday.rate_limits.models
import hallday.reminders.models
import hallday.search.models
import hallday.spaces.models
import hallday.sync.models
import hallday.users.models
import hallday.workers.models
import hallday.workspaces.models  # noqa: F401
from hallday.database import Base

metadata = Base.metadata
