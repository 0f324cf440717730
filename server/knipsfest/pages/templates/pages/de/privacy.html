{% extends "pages/legal.html" %}
{% block text %}
<div class="card">
    <ul>
        <li>Kein Konto, keine E-Mail-Adresse, kein Tracking, keine Werbung.</li>
        <li>Deine Fotos liegen in Deutschland. Nur die Mitglieder deines Events sehen sie.</li>
        <li>30 Tage nach dem Ende des Events werden sie gelöscht.</li>
    </ul>
</div>
<h2>Wer verantwortlich ist</h2>
{% include "pages/operator.html" %}
<h2>Was wir speichern</h2>
<ul>
    <li><strong>Dein Profil:</strong> eine zufällige Kennung, deinen Namen in der App, deine Sprache und den Zeitpunkt
        der ersten Nutzung. Wenn du Mitteilungen erlaubst und dein Handy eines liefert, auch ein Push-Token.</li>
    <li><strong>Deine Events:</strong> welchen du wann beigetreten bist, deine Rolle und deinen Namen dort und ob wir
        dich an die Löschung erinnert haben. Bei Gastgebern: Name, Zeiten, Code und Aufgaben des Events.</li>
    <li><strong>Deine Fotos:</strong> das Bild in drei Größen, die Aufgabe, Maße und Durchschnittsfarbe sowie den
        Zeitpunkt der Abgabe. Standort, Kameradaten und Dateinamen entfernen wir vor dem Speichern.</li>
    <li><strong>Deine Bewertungen:</strong> das Foto, deine Sterne und den Zeitpunkt.</li>
    <li><strong>Meldungen und ausgeblendete Mitglieder:</strong> das gemeldete Foto, den Grund und den Zeitpunkt sowie
        die Mitglieder, deren Fotos du ausgeblendet hast.</li>
</ul>
<p>Diese Daten brauchen wir, um den Wettbewerb für dich durchzuführen (Art. 6 Abs. 1 lit. b DSGVO). Dass andere auf
    Fotos zu sehen sind, wir Meldungen bearbeiten und Missbrauch verhindern, beruht auf dem berechtigten Interesse an
    einem privaten, sicheren Event-Album (Art. 6 Abs. 1 lit. f DSGVO). Deine IP-Adresse nutzen wir, um Anfragen zu
    beantworten, und zählen diese für kurze Zeit, um Missbrauch zu begrenzen. In unsere Datenbank oder Protokolle
    schreiben wir sie nicht. Diese Seiten setzen keine Cookies.</p>
<h2>Wer sie sieht</h2>
<p>Die Mitglieder eines Events sehen dort deinen Namen und deine Fotos und können die Fotos speichern und teilen.
    Mitglied werden kann, wer den Code kennt. Deine Sterne sieht in der App niemand außer dir, nach dem Ende erscheinen
    nur Durchschnittswerte. Gastgeber sehen den Grund einer Meldung, aber nicht, von wem sie stammt. Wir sehen uns ein
    Foto nur an, wenn es gemeldet wurde.</p>
<p>Unsere Server stehen in Deutschland{% if settings.hosting_provider %} bei {{ settings.hosting_provider }}, die Daten
    werden dort in unserem Auftrag verarbeitet{% endif %}. Kommt eine Erinnerung per Push, laufen ihr Text mit dem Namen
    des Events und dein Push-Token über den Mitteilungsdienst deines Handys, möglicherweise außerhalb der EU.
    Mitteilungen kannst du in den Einstellungen deines Handys abschalten.</p>
<h2>Wann wir löschen</h2>
<ul>
    <li>Fotos, Bewertungen, Meldungen und die Angabe, wessen Fotos du ausgeblendet hast: 30 Tage nach dem Ende des
        Events oder sobald die Gastgeber es löschen.</li>
    <li>Ein Foto, das du löschst oder ersetzt oder das entfernt wird: das Bild und seine Bewertungen sofort, den Vermerk
        über das Hochladen zusammen mit den übrigen Fotos des Events.</li>
    <li>Wenn du ein Event verlässt oder entfernt wirst: deinen Namen, deine Fotos und deine Bewertungen dort. Ein
        namenloser Vermerk über die Mitgliedschaft bleibt, und feststehende Ergebnisse ändern sich nicht.</li>
    <li>Event-Namen, Aufgaben und Gästelisten: wenn die Gastgeber das Event löschen.</li>
    <li>Dein Profil und die Events, die du erstellt hast: wenn du in der App deine Daten löschst.</li>
</ul>
<p>Gelöschte Daten können bis zu 24 Stunden in einer Sicherung in Deutschland verbleiben. Kopien, die andere Mitglieder
    gespeichert haben, können wir nicht löschen.</p>
<h2>Auf deinem Handy</h2>
<p>Die App speichert deinen Zugangsschlüssel, eine Kopie deiner Events für die Offline-Nutzung und Fotos, die noch auf
    das Hochladen warten. Auf Kamera und Fotomediathek greift sie nur zu, wenn du es auslöst.</p>
<h2>Deine Rechte</h2>
<p>Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung und Übertragung deiner Daten und kannst der
    Verarbeitung widersprechen (Art. 15 bis 21 DSGVO). Bist du gegen deinen Willen auf einem Foto zu sehen, melde es in
    der App oder schreib uns. Du kannst dich außerdem bei einer Datenschutzbehörde beschweren.</p>
{% endblock %}
