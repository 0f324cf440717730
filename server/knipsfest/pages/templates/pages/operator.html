<address class="card">
    {% if settings.operator_name %}
    <strong>{{ settings.operator_name }}</strong>
    {% for line in settings.operator_address.split(",") %}<span>{{ line | trim }}</span>{% endfor %}
    <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>
    {% if settings.operator_phone %}<span>{{ settings.operator_phone }}</span>{% endif %}
    {% else %}
    {{ labels.operator_missing }}
    {% endif %}
</address>
