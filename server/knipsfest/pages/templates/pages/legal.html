{% extends "pages/base.html" %}
{% block title %}{{ labels[document] }}{% endblock %}
{% block main %}
<article>
    <h1>{{ labels[document] }}</h1>
    {% block text %}{% endblock %}
</article>
{% endblock %}
