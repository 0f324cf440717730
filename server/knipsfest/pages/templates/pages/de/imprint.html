{% extends "pages/legal.html" %}
{% block text %}
<p>Anbieter dieses Dienstes nach § 5 Digitale-Dienste-Gesetz (DDG):</p>
{% include "pages/operator.html" %}
{% if settings.operator_details %}<p>{{ settings.operator_details }}</p>{% endif %}
<h2>Ein Foto melden</h2>
<p>Öffne das Foto in der App und wähle „Foto melden“. Wenn du nicht Gast des Events bist, schreib an die Adresse oben
    und nenne uns das Event und das Foto. Nutzende und Behörden erreichen uns dort auf Deutsch oder Englisch.</p>
{% endblock %}
