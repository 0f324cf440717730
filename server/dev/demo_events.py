"""The people, events and photos of the demo seed."""

from dataclasses import dataclass
from datetime import datetime, timedelta

GUEST_LOGIN = "Jil"
HOST_LOGIN = "Lena"
LOGIN_DESCRIPTIONS = {
    GUEST_LOGIN: "Guest at the live wedding, host of the upcoming birthday, winner at the summer party",
    HOST_LOGIN: "Host of the live wedding",
}
# Two people share the nickname "Anna", so an event shows the second as "Anna 2".
NICKNAME_OVERRIDES = {"Anna B": "Anna"}
FRIENDS = ["Jonas", "Marie", "Anna", "Anna B", "Felix", "Sophie", "Emre", "Noah", "Charlotte", "Paul", "Oma Gisela"]
PEOPLE = [GUEST_LOGIN, HOST_LOGIN, *FRIENDS]


@dataclass(frozen=True)
class DemoTask:
    title: str
    """A template's English title, or any other title for a host's own task."""
    scenes_by_author: dict[str, str]
    """One photo for each author, from the best rated to the worst."""
    window_hours: tuple[float, float] | None = None
    """Counted from the event's start."""
    hint: str | None = None
    is_rated: bool = True
    reported_author: str | None = None


@dataclass(frozen=True)
class DemoEvent:
    name: str
    host: str
    members: list[str]
    starts_at: datetime
    duration_hours: float
    tasks: list[DemoTask]

    def get_instant(self, hours_from_start: float) -> datetime:
        return self.starts_at + timedelta(hours=hours_from_start)


WEDDING_TASKS = [
    DemoTask(
        "The first dance",
        {"Marie": "first_dance", "Felix": "sparkler_heart", "Sophie": "sunset_couple", "Emre": "string_lights"},
        window_hours=(5, 8),
    ),
    DemoTask(
        "Best dance move",
        {"Noah": "confetti_crowd", "Jil": "mirror_ball", "Anna": "first_dance", "Lena": "confetti_crowd"},
        reported_author="Anna",
    ),
    DemoTask(
        "Light and shadow",
        {"Emre": "sparklers", "Anna": "sky_lanterns", "Paul": "paper_lanterns", "Jonas": "fireworks"},
    ),
    DemoTask("Raise your glasses", {"Charlotte": "toast", "Marie": "string_lights", "Paul": "toast"}),
    DemoTask("The tiny detail", {"Sophie": "rings", "Jil": "bouquet", "Anna B": "soap_bubbles", "Noah": "balloons"}),
    DemoTask("Caught at the buffet", {"Oma Gisela": "birthday_cake"}),
    DemoTask("Sparklers at midnight", {}, window_hours=(9.5, 10.5), hint="Meet us on the terrace. We bring the fire."),
    DemoTask(
        "Happy tears",
        {"Anna": "sunset_couple", "Jil": "rings", "Oma Gisela": "bouquet", "Felix": "balloons"},
        window_hours=(0, 3),
    ),
]
BIRTHDAY_TASKS = [
    DemoTask("The most crowded selfie", {}),
    DemoTask("Friends for life", {}),
    DemoTask("Everything sparkles", {}),
    DemoTask("Thirty candles, one breath", {}, window_hours=(4.5, 5.5), hint="Stand by when the lights go out."),
]
SUMMER_PARTY_TASKS = [
    DemoTask("Everything sparkles", {"Jil": "sparklers", "Felix": "fireworks", "Marie": "soap_bubbles"}),
    DemoTask("Under the lights", {"Marie": "paper_lanterns", "Jil": "string_lights", "Noah": "sky_lanterns"}),
    DemoTask("Best dance move", {"Emre": "confetti_crowd", "Sophie": "mirror_ball"}),
    DemoTask("Raise your glasses", {"Marie": "toast", "Paul": "balloons"}),
    DemoTask("Last ones standing", {"Noah": "fireworks"}, window_hours=(6.5, 7), is_rated=False),
]
FAMILY_BIRTHDAY_TASKS = [
    DemoTask("By candlelight", {"Anna": "birthday_cake", "Jil": "toast"}),
    DemoTask("Say it with flowers", {"Oma Gisela": "bouquet"}),
    DemoTask("All in one colour", {"Paul": "balloons"}),
]
REUNION_TASKS = [DemoTask("Reunited", {}), DemoTask("Awkward family portrait", {})]


def build_demo_events(now: datetime) -> list[DemoEvent]:
    """Return an event in each state at `now`: live, upcoming, ended, expiring and purged."""
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)

    def get_local_time(day_offset: int, hour: int) -> datetime:
        return (quarter_hour + timedelta(days=day_offset)).astimezone().replace(hour=hour, minute=0)

    return [
        DemoEvent("Lena & Jonas", HOST_LOGIN, PEOPLE, quarter_hour - timedelta(hours=7), 12.5, WEDDING_TASKS),
        DemoEvent("Mia turns 30", GUEST_LOGIN, PEOPLE[:5], get_local_time(7, 19), 6, BIRTHDAY_TASKS),
        DemoEvent("Summer party", "Felix", PEOPLE, get_local_time(-8, 16), 7, SUMMER_PARTY_TASKS),
        DemoEvent("Opa's 80th", "Oma Gisela", PEOPLE, get_local_time(-28, 12), 6, FAMILY_BIRTHDAY_TASKS),
        DemoEvent("Class reunion", "Paul", PEOPLE, get_local_time(-45, 18), 6, REUNION_TASKS),
    ]
