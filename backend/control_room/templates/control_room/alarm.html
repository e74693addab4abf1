{% load i18n %}{% url "admin:rescue_rescue_changelist" as rescues_url %}{% url "admin:reports_report_changelist" as reports_url %}
{% if new_count %}
  <a class="is-alarm" href="{{ rescues_url }}">{% blocktranslate count counter=new_count %}{{ counter }} new rescue request{% plural %}{{ counter }} new rescue requests{% endblocktranslate %}</a>
{% endif %}
{% if changed_count %}
  <a class="is-alarm" href="{{ rescues_url }}">{% blocktranslate count counter=changed_count %}{{ counter }} changed request{% plural %}{{ counter }} changed requests{% endblocktranslate %}</a>
{% endif %}
{% if medical_count %}
  <a class="is-alarm" href="{{ rescues_url }}?kind__exact=medical">{% blocktranslate count counter=medical_count %}{{ counter }} is medical{% plural %}{{ counter }} are medical{% endblocktranslate %}</a>
{% endif %}
{% if wrong_way_count %}
  <a class="is-alarm" href="{{ reports_url }}?subtype__exact=wrong_way_driver">{% blocktranslate count counter=wrong_way_count %}{{ counter }} wrong-way driver{% plural %}{{ counter }} wrong-way drivers{% endblocktranslate %}</a>
{% endif %}
{% if report_count %}
  <a href="{{ reports_url }}">{% blocktranslate count counter=report_count %}{{ counter }} new report{% plural %}{{ counter }} new reports{% endblocktranslate %}</a>
{% endif %}
