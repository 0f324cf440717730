{% extends "pages/base.html" %}
{% block title %}{{ labels.invalid_link_title }}{% endblock %}
{% block main %}
<section class="hero centered">
    {% include "pages/prints.svg" %}
    <h1>{{ labels.invalid_link_title }}</h1>
    <p>{{ labels.invalid_link_lead }}</p>
</section>
{% endblock %}
