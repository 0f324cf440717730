{% extends "pages/legal.html" %}
{% block text %}
<p>Provider of this service under section 5 of the German Digital Services Act (DDG):</p>
{% include "pages/operator.html" %}
{% if settings.operator_details %}<p>{{ settings.operator_details }}</p>{% endif %}
<h2>Reporting a photo</h2>
<p>Open the photo in the app and choose “Report photo”. If you aren’t a guest of the event, write to the address
    above and tell us which event and which photo you mean. Users and authorities can reach us there in English or German.</p>
{% endblock %}
