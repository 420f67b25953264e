"""Who calls the routes, and which of them each kind of route must admit."""

from dataclasses import dataclass, field

MEMORIAL_STATES = ("public", "private", "deleted")

MEMBER_ACTORS = {"invited", "editor", "owner"}
VERIFIED_ACTORS = MEMBER_ACTORS | {"non_member", "revoked"}
SIGNED_IN_ACTORS = VERIFIED_ACTORS | {"unverified"}
# `staff` holds a back-office cookie and no bearer token.
ALL_ACTORS = SIGNED_IN_ACTORS | {"anonymous", "staff"}
ACTORS_BY_PRIORITY = ("owner", "invited", "staff")


def build_audience(public, private, deleted=frozenset()):
    """Return the admitted actors for each state of the memorial."""
    return {"public": public, "private": private, "deleted": deleted}


def build_fixed_audience(actors):
    return dict.fromkeys(MEMORIAL_STATES, actors)


ANYONE = build_fixed_audience(ALL_ACTORS)
SIGNED_IN = build_fixed_audience(SIGNED_IN_ACTORS)
VERIFIED = build_fixed_audience(VERIFIED_ACTORS)
OWNER_IN_ANY_STATE = build_fixed_audience({"owner"})
STAFF = build_fixed_audience({"staff"})
NOBODY = build_fixed_audience(set())

ANYONE_IF_PUBLIC = build_audience(ALL_ACTORS, set())
ANYONE_UNLESS_DELETED = build_audience(ALL_ACTORS, ALL_ACTORS)
STAFF_UNLESS_DELETED = build_audience({"staff"}, {"staff"})
VIEWERS = build_audience(ALL_ACTORS, MEMBER_ACTORS)
SIGNED_IN_VIEWERS = build_audience(SIGNED_IN_ACTORS, MEMBER_ACTORS)
VERIFIED_VIEWERS = build_audience(VERIFIED_ACTORS, MEMBER_ACTORS)
MEMBERS = build_audience(MEMBER_ACTORS, MEMBER_ACTORS)
EDITORS = build_audience({"editor", "owner"}, {"editor", "owner"})
OWNER = build_audience({"owner"}, {"owner"})
# `invited` is the recipient of the invite and of the transfer offer, and is the successor.
RECIPIENT = build_audience({"invited"}, {"invited"})
RECIPIENT_IN_ANY_STATE = build_fixed_audience({"invited"})
RECIPIENT_AND_OWNER = build_audience({"invited", "owner"}, {"invited", "owner"})
VERIFIED_VIEWERS_EXCEPT_OWNER = build_audience(VERIFIED_ACTORS - {"owner"}, {"invited", "editor"})


@dataclass(frozen=True)
class Route:
    """A route's audience and a valid request. Each `{name}` is a value of the scenario."""

    audience: dict
    json: dict | None = None
    form: dict | None = None
    query: dict = field(default_factory=dict)
    has_file: bool = False
    # A browser or a media player requests it, so the URL is the only credential.
    is_link: bool = False
    # The error status that an admitted actor gets, where the scenario cannot satisfy the request.
    admitted_status: int | None = None
    refusal_statuses: tuple = (401, 403, 404)

    @property
    def is_staff_only(self):
        return self.audience["public"] == {"staff"}

    @property
    def main_actor(self):
        """An actor whom the route admits on a public memorial, if it admits any."""
        actors = (actor for actor in ACTORS_BY_PRIORITY if actor in self.audience["public"])
        return next(actors, "anonymous")
