{% extends "pages/legal.html" %}
{% block text %}
<div class="card">
    <ul>
        <li>Lade nur eigene Fotos hoch, mit denen die Abgebildeten einverstanden sind.</li>
        <li>Alle Gäste des Events können sie ansehen, speichern und teilen.</li>
        <li>30 Tage nach dem Event werden die Fotos gelöscht. Sichere also deine Lieblingsbilder.</li>
    </ul>
</div>
<h2>Der Dienst</h2>
<p>Knipsfest ist ein Fotowettbewerb für ein einzelnes Event. Die Gastgeber stellen Aufgaben, die Gäste laden Fotos hoch
    und bewerten die der anderen. Die Nutzung ist kostenlos. Bist du unter 16, brauchst du die Erlaubnis deiner
    Erziehungsberechtigten. Anbieter ist:</p>
{% include "pages/operator.html" %}
<h2>Dein Zugang</h2>
<p>Es gibt weder Konto noch Passwort: Dein Zugang liegt auf deinem Handy. Wenn du es verlierst oder die App löschst,
    können wir ihn nicht wiederherstellen. Wer den Code eines Events kennt, kann beitreten. Gib ihn deshalb nur an Gäste
    weiter.</p>
<h2>Deine Fotos</h2>
<p>Deine Fotos gehören weiterhin dir. Du erlaubst uns, sie bis zur Löschung zu speichern, zu verkleinern und den
    Mitgliedern des Events zu zeigen. Diese dürfen sie für private Zwecke speichern und teilen. Bevor du ein Foto
    veröffentlichst, frag die Person, die es gemacht hat, und alle, die darauf zu sehen sind.</p>
<h2>Was nicht erlaubt ist</h2>
<p>Rechtswidrige und verletzende Inhalte dulden wir nicht. Verboten sind Fotos und Texte, die</p>
<ul>
    <li>Menschen gegen ihren Willen oder Kinder ohne Einwilligung der Eltern zeigen,</li>
    <li>pornografisch, gewaltverherrlichend oder hetzerisch sind oder jemanden bloßstellen sollen,</li>
    <li>Rechte anderer verletzen oder Werbung und Spam sind.</li>
</ul>
<p>Du darfst außerdem keine Event-Codes erraten, keine Bewertungen manipulieren und den Dienst nicht stören.</p>
<h2>Melden und Entfernen</h2>
<p>Du kannst jedes Foto melden und alle Fotos eines anderen Mitglieds ausblenden. Gastgeber können Fotos und Gäste aus
    ihrem Event entfernen. Meldungen prüfen wir selbst, ohne automatisierte Entscheidungen. Bei Verstößen können wir
    Fotos oder Zugänge löschen. Wenn du mit einer Entscheidung nicht einverstanden bist, schreib uns.</p>
<h2>Löschung und Verfügbarkeit</h2>
<p>Knipsfest ist kein Archiv. Alle Fotos eines Events werden 30 Tage nach dessen Ende gelöscht, oder früher, wenn die
    Gastgeber das Event löschen. Eine ständige Verfügbarkeit können wir nicht zusagen. Du kannst die Nutzung jederzeit
    beenden, indem du im Profil deine Daten löschst.</p>
<h2>Haftung und Recht</h2>
<p>Wir haften unbeschränkt bei Vorsatz und grober Fahrlässigkeit sowie bei Verletzung von Leben, Körper oder Gesundheit.
    Bei leichter Fahrlässigkeit haften wir nur, wenn wir eine wesentliche Pflicht verletzen, und nur für typische,
    vorhersehbare Schäden. Es gilt deutsches Recht; zwingender Verbraucherschutz deines Wohnsitzlandes bleibt
    unberührt.</p>
{% endblock %}
