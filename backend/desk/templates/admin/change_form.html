{% extends "admin/change_form.html" %}

{% block form_top %}{{ adminform.form.render_state }}{% endblock %}
