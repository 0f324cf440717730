{% extends "pages/base.html" %}
{% block title %}{{ labels.invitation_title }}{% endblock %}
{% block metadata %}
<meta property="og:title" content="{{ labels.invitation_title }} · Knipsfest">
<meta property="og:description" content="{{ labels.invitation_lead }}">
{% endblock %}
{% block main %}
<section class="hero">
    {% include "pages/prints.svg" %}
    <h1>{{ labels.invitation_title }}</h1>
    <p>{{ labels.invitation_lead }}</p>
</section>
<section class="card ticket">
    <h2>{{ labels.event_code }}</h2>
    <p class="code" translate="no">{{ code }}</p>
    <a class="button primary" href="photochallenge://join/{{ code }}">{{ labels.open_app }}</a>
</section>
<section class="card steps">
    <h2>{{ labels.no_app_title }}</h2>
    <ol>
        <li>{{ labels.step_install }}</li>
        <li>{{ labels.step_nickname }}</li>
        <li>{{ labels.step_join }}</li>
    </ol>
    {% if settings.app_store_url or settings.play_store_url %}
    <div class="stores">
        {% if settings.app_store_url %}<a class="button" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
        {% if settings.play_store_url %}<a class="button" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
    </div>
    {% endif %}
</section>
<p class="assurance">{{ labels.assurance }}</p>
{% endblock %}
