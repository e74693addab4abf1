{% load i18n %}
<p class="empty-state" data-shown-if="outdated"><strong>{% translate "Unknown" %}</strong> {% translate "This appears again when the desk can refresh." %}</p>
