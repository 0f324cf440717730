"""Insert the task template library in English and German."""

import uuid

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# Template ids derive from this namespace, so every database has the same ones.
TEMPLATE_ID_NAMESPACE = uuid.UUID("5d0f6c1e-8a47-4b39-9c52-7e1b3a64d8f0")

Translations = dict[str, tuple[str, str]]
"""The title and the hint of one template, by locale."""

CREATIVE_TEMPLATES: list[Translations] = [
    {
        "en": ("Light and shadow", "Find one strong light and let the shadows tell the story."),
        "de": ("Licht und Schatten", "Such dir ein starkes Licht und lass die Schatten erzählen."),
    },
    {
        "en": ("Reflections", "A spoon, a window, a pair of sunglasses: show the party mirrored."),
        "de": ("Gespiegelt", "Löffel, Fenster, Sonnenbrille: Zeig das Fest im Spiegelbild."),
    },
    {
        "en": ("Through the glass", "Your drink is the lens. What do you see through it?"),
        "de": ("Durchs Glas geschaut", "Dein Getränk ist die Linse. Was siehst du dadurch?"),
    },
    {
        "en": ("From the floor", "Get down low. Everyone looks like a giant from there."),
        "de": ("Froschperspektive", "Runter auf den Boden! Von da sehen alle aus wie Riesen."),
    },
    {
        "en": ("From above", "A balcony, the stairs or a long arm: look straight down."),
        "de": ("Von ganz oben", "Balkon, Treppe oder langer Arm: Schau senkrecht nach unten."),
    },
    {
        "en": ("The tiny detail", "Someone spent hours on it, and nobody has noticed yet."),
        "de": ("Liebe zum Detail", "Jemand hat Stunden daran gesessen, und noch niemand hat es bemerkt."),
    },
    {
        "en": ("All in one colour", "Gather people and things that match, and fill the frame."),
        "de": ("Ton in Ton", "Sammle Leute und Dinge in derselben Farbe, bis das Bild voll ist."),
    },
    {
        "en": ("The album cover", "Your table is a band now. Nobody smiles."),
        "de": ("Das Albumcover", "Euer Tisch ist jetzt eine Band. Lächeln verboten."),
    },
    {
        "en": ("Silhouettes", "Put the light behind them. Can we still tell who it is?"),
        "de": ("Scherenschnitt", "Fotografier gegen das Licht. Erkennt man trotzdem, wer es ist?"),
    },
    {
        "en": ("Pure motion", "Blur is welcome. Show how fast this party moves."),
        "de": ("Alles in Bewegung", "Verwackeln erwünscht: Zeig, wie viel Tempo in dieser Feier steckt."),
    },
    {
        "en": ("Framed", "Use a doorway, branches or two arms as a picture frame."),
        "de": ("Eingerahmt", "Mach eine Tür, ein paar Zweige oder zwei Arme zum Bilderrahmen."),
    },
    {
        "en": ("Only hands", "Tell a whole story without showing a single face."),
        "de": ("Nur Hände", "Erzähl eine ganze Geschichte, ohne ein Gesicht zu zeigen."),
    },
    {
        "en": ("Shoe parade", "Heels, sneakers, bare feet: line up the best of them."),
        "de": ("Zeigt her eure Schuhe", "Absätze, Sneaker, barfuß: Stell die schönsten in eine Reihe."),
    },
    {
        "en": ("Golden hour", "Catch the warmest light of the day, from the sun or a lamp."),
        "de": ("Goldene Stunde", "Fang das wärmste Licht des Tages ein, ob von Sonne oder Lampe."),
    },
    {
        "en": ("A living painting", "Recreate a famous artwork with whoever is standing nearby."),
        "de": ("Reif fürs Museum", "Stell ein berühmtes Gemälde nach, mit allen, die gerade da sind."),
    },
    {
        "en": ("The film poster", "Action, drama or comedy? Cast your stars and shoot."),
        "de": ("Das Filmplakat", "Action, Drama oder Komödie? Besetz die Hauptrollen und drück ab."),
    },
    {
        "en": ("Trick of the eye", "Play with distance until someone fits in the palm of a hand."),
        "de": ("Optische Täuschung", "Spiel mit dem Abstand, bis jemand auf eine Handfläche passt."),
    },
    {
        "en": ("Table still life", "Arrange glasses, crumbs and flowers like an old master."),
        "de": ("Stillleben am Tisch", "Ordne Gläser, Krümel und Blumen an wie die alten Meister."),
    },
    {
        "en": ("Human letters", "Spell a word with your bodies. Short words are allowed."),
        "de": ("Lebende Buchstaben", "Schreibt ein Wort mit euren Körpern. Kurze Wörter zählen auch."),
    },
    {
        "en": ("Behind the scenes", "Show the people who keep it all running. Ask them first."),
        "de": ("Hinter den Kulissen", "Zeig die Menschen, die hier alles am Laufen halten. Frag sie vorher."),
    },
    {
        "en": ("Everything sparkles", "Sequins, bubbles, fairy lights: the more glitter, the better."),
        "de": ("Alles, was glitzert", "Pailletten, Sektperlen, Lichterketten: Je mehr es funkelt, desto besser."),
    },
    {
        "en": ("The party in one picture", "If only one photo of today could stay, this would be it."),
        "de": ("Das Fest in einem Bild", "Wenn von heute nur ein Foto bleiben dürfte, dann dieses."),
    },
]

FUNNY_TEMPLATES: list[Translations] = [
    {
        "en": ("Best dance move", "Style counts, and courage counts double."),
        "de": ("Der beste Tanzschritt", "Stil zählt, Mut zählt doppelt."),
    },
    {
        "en": ("Caught at the buffet", "Third helping? We need evidence."),
        "de": ("Am Buffet erwischt", "Schon der dritte Teller? Wir brauchen Beweise."),
    },
    {
        "en": ("The perfect photobomb", "Serious in front, chaos at the back."),
        "de": ("Die perfekte Fotobombe", "Vorne ganz seriös, hinten das reine Chaos."),
    },
    {
        "en": ("Laughing fit", "The kind of laugh that needs a chair afterwards."),
        "de": ("Der Lachanfall", "Gesucht: ein Lachen, nach dem man sich erst mal setzen muss."),
    },
    {
        "en": ("Everybody jump", "It only counts if no foot touches the ground."),
        "de": ("Alle in die Luft", "Zählt nur, wenn kein Fuß den Boden berührt."),
    },
    {
        "en": ("The most crowded selfie", "How many faces fit? There is always room for one more."),
        "de": ("Das vollste Selfie", "Wie viele Gesichter passen drauf? Eins geht immer noch."),
    },
    {
        "en": ("Accidental twins", "Find two guests who clearly shop at the same store."),
        "de": ("Zufällig im Partnerlook", "Finde zwei Gäste, die offenbar im selben Laden einkaufen."),
    },
    {
        "en": ("The wildest face", "Three, two, one: everyone pulls their worst."),
        "de": ("Die wildeste Grimasse", "Drei, zwei, eins, und alle Gesichtszüge dürfen entgleisen."),
    },
    {
        "en": ("Air guitar hero", "No strings, no talent, a sold-out stadium."),
        "de": ("Luftgitarren-Solo", "Keine Saiten, kein Talent, aber das Stadion ist ausverkauft."),
    },
    {
        "en": ("Awkward family portrait", "Stiff poses, a hand on every shoulder. No need to be related."),
        "de": ("Familienfoto von 1985", "Steife Pose, Hand auf die Schulter. Verwandt sein müsst ihr nicht."),
    },
    {
        "en": ("Napkin couture", "One napkin, one bold look, straight from the runway."),
        "de": ("Mode aus Servietten", "Eine Serviette, ein gewagter Look, und ab auf den Laufsteg."),
    },
    {
        "en": ("Soap opera", "The last piece of cake is gone. React accordingly."),
        "de": ("Ganz großes Drama", "Das letzte Stück Kuchen ist weg. Reagiert angemessen."),
    },
    {
        "en": ("Singing along", "Eyes shut, full volume, about half of the lyrics."),
        "de": ("Laut mitgesungen", "Augen zu, volle Lautstärke, ungefähr die Hälfte vom Text."),
    },
    {
        "en": ("Power nap", "Someone is only resting their eyes. Acting is allowed."),
        "de": ("Nur kurz die Augen zu", "Hier schläft natürlich niemand. Schauspielern ist erlaubt."),
    },
    {
        "en": ("Swap your look", "Trade jackets, glasses or hats, and wear them with pride."),
        "de": ("Kleidertausch", "Tauscht Jacken, Brillen oder Hüte und tragt sie mit Stolz."),
    },
    {
        "en": ("No photos, please", "A guest is world-famous now, and you are the paparazzi."),
        "de": ("Bitte keine Fotos", "Ein Gast ist ab sofort weltberühmt, und ihr seid die Paparazzi."),
    },
    {
        "en": ("The first bite", "Big fork, big hopes, perfect timing."),
        "de": ("Der erste Bissen", "Volle Gabel, große Erwartungen, perfektes Timing."),
    },
    {
        "en": ("Secret agents", "Back to back, on a mission, not suspicious at all."),
        "de": ("In geheimer Mission", "Rücken an Rücken, Blick über die Schulter, völlig unauffällig."),
    },
    {
        "en": ("Things with faces", "A socket, a handbag, a dessert: something is staring at you."),
        "de": ("Dinge mit Gesicht", "Steckdose, Handtasche, Nachtisch: Irgendwas guckt dich hier an."),
    },
    {
        "en": ("The longest conga line", "If there isn't one yet, you know what to do."),
        "de": ("Die längste Polonaise", "Es gibt noch keine? Dann weißt du ja, was zu tun ist."),
    },
    {
        "en": ("The worst commercial", "Advertise the most boring thing here as if it changed your life."),
        "de": ("Dauerwerbesendung", "Bewirb das langweiligste Ding im Raum, als hätte es dein Leben verändert."),
    },
    {
        "en": ("Last ones standing", "Shoes off, hair undone, and still not going home."),
        "de": ("Der harte Kern", "Schuhe aus, Frisur hinüber, und nach Hause geht hier noch niemand."),
    },
]

ROMANTIC_TEMPLATES: list[Translations] = [
    {
        "en": ("The first dance", "Move in close and wait until they only have eyes for each other."),
        "de": ("Der erste Tanz", "Geh nah ran und warte, bis die beiden nur noch Augen füreinander haben."),
    },
    {
        "en": ("Happy tears", "Keep an eye on the front row during the speeches."),
        "de": ("Freudentränen", "Behalte bei den Reden die erste Reihe im Blick."),
    },
    {
        "en": ("That look", "One person looking at another as if the room were empty."),
        "de": ("Dieser eine Blick", "Jemand schaut jemanden an, als wäre sonst niemand im Raum."),
    },
    {
        "en": ("The warmest hug", "Hello, thank you or just because: the kind that lasts."),
        "de": ("Die herzlichste Umarmung", "Zur Begrüßung, zum Dank oder einfach so. Hauptsache, lange."),
    },
    {
        "en": ("Hand in hand", "On the table, under it or on the way to the dance floor."),
        "de": ("Hand in Hand", "Auf dem Tisch, darunter oder auf dem Weg zur Tanzfläche."),
    },
    {
        "en": ("A kiss like in the movies", 'Find a couple who are up for it, and call "Action!"'),
        "de": ("Ein Kuss wie im Film", "Such dir ein Paar, das mitspielt, und ruf „Action!“"),
    },
    {
        "en": ("Hidden hearts", "In the foam, in the flowers, between two hands: find a heart."),
        "de": ("Versteckte Herzen", "Im Milchschaum, in den Blumen, zwischen zwei Händen: Finde ein Herz."),
    },
    {
        "en": ("By candlelight", "Switch off the flash and let the flames do the work."),
        "de": ("Bei Kerzenschein", "Blitz aus. Den Rest erledigen die Flammen."),
    },
    {
        "en": ("Together the longest", "Find the couple with the most years, and ask for their secret."),
        "de": (
            "Am längsten verliebt",
            "Finde das Paar mit den meisten gemeinsamen Jahren und frag nach dem Geheimnis.",
        ),
    },
    {
        "en": ("Raise your glasses", "Catch the second in which the glasses touch."),
        "de": ("Hoch die Gläser", "Erwisch genau die Sekunde, in der es klirrt."),
    },
    {
        "en": ("Friends for life", "Two people who know all of each other's stories."),
        "de": ("Freunde fürs Leben", "Zwei, die alle Geschichten voneinander kennen."),
    },
    {
        "en": ("Say it with flowers", "Hand someone a flower and photograph what happens."),
        "de": ("Durch die Blume", "Schenk jemandem eine Blume und fotografier, was dann passiert."),
    },
    {
        "en": ("Two at sunset", "Step outside when the sky turns pink."),
        "de": ("Zu zweit im Abendrot", "Geh kurz raus, wenn der Himmel rosa wird."),
    },
    {
        "en": ("A quiet moment", "Away from the noise, two people are taking it all in."),
        "de": ("Ein stiller Moment", "Abseits vom Trubel genießen zwei einfach den Augenblick."),
    },
    {
        "en": ("Young and old", "The youngest and the oldest guest, side by side."),
        "de": ("Jung und Alt", "Der jüngste und der älteste Gast, Seite an Seite."),
    },
    {
        "en": ("Whispered words", "We will never know what was said, but we can see the smile."),
        "de": ("Ins Ohr geflüstert", "Was gesagt wurde, erfahren wir nie. Aber das Lächeln sehen wir."),
    },
    {
        "en": ("The slow song", "The music calms down, and heads find shoulders."),
        "de": ("Das langsame Lied", "Die Musik wird leiser, und Köpfe finden Schultern."),
    },
    {
        "en": ("A small kindness", "A lent jacket, a straightened collar, a saved seat."),
        "de": ("Kleine Geste", "Eine geliehene Jacke, ein gerichteter Kragen, ein frei gehaltener Platz."),
    },
    {
        "en": ("One dessert, two spoons", "Sharing the last bite is true love."),
        "de": ("Ein Dessert, zwei Löffel", "Wer den letzten Bissen teilt, meint es ernst."),
    },
    {
        "en": ("Reunited", "They haven't seen each other in ages. Be there when they do."),
        "de": ("Endlich wiedergesehen", "Die beiden haben sich ewig nicht gesehen. Sei dabei, wenn es so weit ist."),
    },
    {
        "en": ("Bursting with pride", "Somebody here is beaming because of somebody else."),
        "de": ("Stolz wie Oskar", "Jemand strahlt hier übers ganze Gesicht, und zwar wegen jemand anderem."),
    },
    {
        "en": ("Under the lights", "Stars, lanterns or fairy lights, and two people beneath them."),
        "de": ("Unterm Lichterhimmel", "Sterne, Lampions oder Lichterketten, und darunter zwei Menschen."),
    },
]

TEMPLATES_BY_CATEGORY = {"creative": CREATIVE_TEMPLATES, "funny": FUNNY_TEMPLATES, "romantic": ROMANTIC_TEMPLATES}

task_templates = sa.table(
    "task_templates",
    sa.column("id", sa.Uuid),
    sa.column("category"),
    sa.column("locale"),
    sa.column("position"),
    sa.column("title"),
    sa.column("hint"),
)


def build_rows() -> list[dict[str, object]]:
    return [
        {
            "id": uuid.uuid5(TEMPLATE_ID_NAMESPACE, f"{category}/{locale}/{position}"),
            "category": category,
            "locale": locale,
            "position": position,
            "title": title,
            "hint": hint,
        }
        for category, templates in TEMPLATES_BY_CATEGORY.items()
        for position, translations in enumerate(templates)
        for locale, (title, hint) in translations.items()
    ]


def upgrade() -> None:
    op.bulk_insert(task_templates, build_rows())


def downgrade() -> None:
    op.execute(task_templates.delete().where(task_templates.c.id.in_([row["id"] for row in build_rows()])))
