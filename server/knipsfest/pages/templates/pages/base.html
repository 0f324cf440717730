<!doctype html>
<html lang="{{ locale }}">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <meta name="theme-color" content="#1A1A2E">
    <title>{% block title %}{% endblock %} · Knipsfest</title>
    <link rel="icon" href="data:,">
    {% block metadata %}{% endblock %}
    <style>{% include "pages/style.css" %}</style>
</head>
<body>
    <header>
        <span class="wordmark">Knipsfest</span>
        {% for other_locale, other_labels in labels_by_locale.items() if other_locale != locale %}
        <a class="chip" href="?locale={{ other_locale }}" lang="{{ other_locale }}">{{ other_labels.language }}</a>
        {% endfor %}
    </header>
    <main>{% block main %}{% endblock %}</main>
    <footer>
        <nav aria-label="{{ labels.legal_navigation }}">
            {% for name in ["terms", "privacy", "imprint"] %}
            <a href="{{ url_for('pages.show_legal_document', document=name, locale=locale) }}"
                {%- if name == document %} aria-current="page"{% endif %}>{{ labels[name] }}</a>
            {% endfor %}
        </nav>
    </footer>
</body>
</html>
